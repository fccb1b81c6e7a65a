import { formatPhoneNumber } from '@fullflame/domain';
import { SecondaryText } from '../../components/base/AppText';
import { CallOfficeButton } from '../../components/base/CallOfficeButton';
import { Card } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { WriteErrorNotice } from '../../components/feedback/WriteErrorNotice';
import { SwitchRow } from '../../components/form/SwitchRow';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { ProfileIdentity } from '../../components/profile/ProfileIdentity';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { useSupplier } from '../../context/SupplierContext';
import { useAccount, useUpdateAccount } from '../../services/account';
import { useIsOnline } from '../../services/deviceState';

function PushSetting({ pushEnabled }) {
  const isOnline = useIsOnline();
  const update = useUpdateAccount();
  return (
    <Card title="Notifications">
      <SwitchRow
        label="Booking alerts"
        hint="The bell keeps a list of them either way."
        value={update.isPending ? update.variables.pushEnabled : pushEnabled}
        disabled={!isOnline}
        onChange={(value) => update.submit({ pushEnabled: value })}
      />
      <WriteErrorNotice error={update.error} />
    </Card>
  );
}

export function CustomerProfileScreen({ navigation }) {
  const { supplierName } = useSupplier();
  const accountQuery = useAccount();
  const account = accountQuery.data;
  const openForm = () => navigation.navigate('AccountForm', { account });

  return (
    <QueryScreen title="Profile" query={accountQuery}>
      {account && (
        <>
          <ProfileIdentity account={account} />
          <Card title="Your details">
            <ListRow icon="person-outline" label="Name" value={account.name} onPress={openForm} />
            <ListRow
              icon="call-outline"
              label="Alternate phone"
              value={account.altPhone ? formatPhoneNumber(account.altPhone) : 'Not added'}
              onPress={openForm}
            />
            <ListRow
              icon="mail-outline"
              label="Email"
              value={account.email ?? 'Not added'}
              onPress={openForm}
            />
          </Card>
          <PushSetting pushEnabled={account.pushEnabled} />
          <Card title={supplierName}>
            <SecondaryText>Only the office can change your registered mobile number.</SecondaryText>
            <CallOfficeButton />
          </Card>
        </>
      )}
      <SignOutButton />
    </QueryScreen>
  );
}
