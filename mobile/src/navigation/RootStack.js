import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { PhoneEntryScreen } from '../screens/auth/PhoneEntryScreen';
import { AccountFormScreen } from '../screens/customer/AccountFormScreen';
import { AddressFormScreen } from '../screens/customer/AddressFormScreen';
import { CustomerBookingScreen } from '../screens/customer/CustomerBookingScreen';
import { NewBookingScreen } from '../screens/customer/NewBookingScreen';
import { PinPickerScreen } from '../screens/customer/PinPickerScreen';
import { AddNoteScreen } from '../screens/driver/AddNoteScreen';
import { CompleteDeliveryScreen } from '../screens/driver/CompleteDeliveryScreen';
import { DeliveryDetailScreen } from '../screens/driver/DeliveryDetailScreen';
import { FailedDeliveryScreen } from '../screens/driver/FailedDeliveryScreen';
import { SettlementScreen } from '../screens/driver/SettlementScreen';
import { NotificationListScreen } from '../screens/NotificationListScreen';
import { useSession } from '../services/session';
import { layout } from '../styles/layout';
import { navigationTheme } from '../styles/libraryThemes';
import { RoleTabs } from './RoleTabs';

const Stack = createStackNavigator();

const SIGN_IN_SCREENS = { PhoneEntry: PhoneEntryScreen, CodeEntry: CodeEntryScreen };

const SCREENS_BY_ROLE = {
  customer: {
    Tabs: RoleTabs,
    NotificationList: NotificationListScreen,
    Booking: CustomerBookingScreen,
    NewBooking: NewBookingScreen,
    AddressForm: AddressFormScreen,
    PinPicker: PinPickerScreen,
    AccountForm: AccountFormScreen,
  },
  driver: {
    Tabs: RoleTabs,
    NotificationList: NotificationListScreen,
    Booking: DeliveryDetailScreen,
    CompleteDelivery: CompleteDeliveryScreen,
    FailedDelivery: FailedDeliveryScreen,
    AddNote: AddNoteScreen,
    Settlement: SettlementScreen,
  },
};

// On iOS, a pan that starts near the map's left edge would be a back swipe.
const OPTIONS_BY_SCREEN = { PinPicker: { gestureEnabled: false } };

// Each booking gets its own screen instance, so one booking's state never shows on another's.
const getScreenId = ({ params }) => params?.bookingId;

export function RootStack() {
  const { role } = useSession();
  return (
    <NavigationContainer key={role} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: layout.fill }}>
        {Object.entries(SCREENS_BY_ROLE[role] ?? SIGN_IN_SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={getScreenId}
            options={OPTIONS_BY_SCREEN[name]}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
