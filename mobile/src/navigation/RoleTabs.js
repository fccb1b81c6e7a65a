import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/base/Icon';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePushes } from '../hooks/usePushes';
import { AddressListScreen } from '../screens/customer/AddressListScreen';
import { BookingListScreen } from '../screens/customer/BookingListScreen';
import { CustomerHomeScreen } from '../screens/customer/CustomerHomeScreen';
import { CustomerProfileScreen } from '../screens/customer/CustomerProfileScreen';
import { DeliveriesScreen } from '../screens/driver/DeliveriesScreen';
import { DriverProfileScreen } from '../screens/driver/DriverProfileScreen';
import { useSession } from '../services/session';
import { colors, typography } from '../styles/tokens';

const Tabs = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 58;

const TABS_BY_ROLE = {
  customer: [
    { name: 'Home', icon: 'home', component: CustomerHomeScreen },
    { name: 'Bookings', icon: 'receipt', component: BookingListScreen },
    { name: 'Addresses', icon: 'location', component: AddressListScreen },
    { name: 'Profile', icon: 'person', component: CustomerProfileScreen },
  ],
  driver: [
    { name: 'Deliveries', icon: 'cube', component: DeliveriesScreen },
    { name: 'Profile', icon: 'person', component: DriverProfileScreen },
  ],
};

/** Mounted for the whole sign-in, so it also owns the live socket and the pushes. */
export function RoleTabs() {
  const { role } = useSession();
  const insets = useSafeAreaInsets();
  useLiveUpdates();
  usePushes();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.tag, fontWeight: 'normal' },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS_BY_ROLE[role].map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
