import { useState } from 'react';
import { SecondaryText } from '../../components/base/AppText';
import { CallOfficeButton } from '../../components/base/CallOfficeButton';
import { Card } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { DayFigures } from '../../components/driver/DayFigures';
import { UnsavedEntryNotice } from '../../components/driver/UnsavedEntryNotice';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ProfileIdentity } from '../../components/profile/ProfileIdentity';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { useSupplier } from '../../context/SupplierContext';
import { useUnsavedEntries } from '../../hooks/useUnsavedEntries';
import { useAccount } from '../../services/account';
import { useDaySummary, useStops } from '../../services/deliveries';
import { shiftDate } from '../../utils/dates';

const DAY_LABELS = { today: 'Today', yesterday: 'Yesterday' };

function EmployeeDetails({ account: { employeeCode, vehicleNumber } }) {
  return (
    <>
      <ListRow icon="id-card-outline" label="Employee code" value={employeeCode ?? 'Not assigned'} />
      <ListRow icon="car-outline" label="Vehicle number" value={vehicleNumber ?? 'Not assigned'} />
    </>
  );
}

export function DriverProfileScreen() {
  const { today } = useSupplier();
  const [day, setDay] = useState('today');
  const date = day === 'today' ? today : shiftDate(today, -1);
  const accountQuery = useAccount();
  const summaryQuery = useDaySummary(date);
  // Loaded with the counts, so that the stops behind them open at once and agree with them offline.
  const stopsQuery = useStops(date);
  const unsavedEntries = useUnsavedEntries().filter((entry) => entry.outcome);
  const account = accountQuery.data;

  return (
    <Screen title="Profile">
      <ScrollBody queries={[accountQuery, summaryQuery, stopsQuery]}>
        {account && <ProfileIdentity account={account} />}
        <SegmentedControl label="Day" labelsByValue={DAY_LABELS} value={day} onChange={setDay} />
        <DayFigures
          date={date}
          query={summaryQuery}
          notices={unsavedEntries.map((entry) => (
            <UnsavedEntryNotice key={entry.name} entry={entry} />
          ))}
        />
        <Card title="Your details">
          {account ? <EmployeeDetails account={account} /> : <QueryFallback query={accountQuery} />}
          <SecondaryText>The office changes your name, phone, code and vehicle.</SecondaryText>
          <CallOfficeButton />
        </Card>
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
