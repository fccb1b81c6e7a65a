import { createAccountFormSchema, formatPhoneNumber } from '@fullflame/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ListRow } from '../../components/base/ListRow';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useSupplier } from '../../context/SupplierContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUpdateAccount } from '../../services/account';
import { showToast } from '../../utils/toast';

export function AccountFormScreen({ navigation, route }) {
  const { name, phone, altPhone, email } = route.params.account;
  const { countryCode } = useSupplier();
  const update = useUpdateAccount();
  const form = useForm({
    defaultValues: { name, altPhone: altPhone ? formatPhoneNumber(altPhone) : '', email: email ?? '' },
    resolver: zodResolver(createAccountFormSchema(countryCode)),
  });
  const { allowLeave, discardSheet } = useLeaveGuard({ hasUnsavedInput: form.formState.isDirty });

  function finishSave() {
    showToast({ title: 'Details saved' });
    allowLeave();
    navigation.goBack();
  }

  const saveAccount = form.handleSubmit((changes) => update.submit(changes, { onSuccess: finishSave }));

  return (
    <Screen title="Your details" footer={<SubmitButton write={update} label="Save" onPress={saveAccount} />}>
      <ScrollBody>
        <ListRow icon="lock-closed-outline" label="Registered mobile" value={formatPhoneNumber(phone)} />
        <TextField
          form={form}
          name="name"
          nextName="altPhone"
          label="Name"
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="altPhone"
          nextName="email"
          label="Alternate phone"
          isOptional
          hint="The driver can call this number too."
          inputMode="tel"
          autoComplete="tel"
        />
        <TextField
          form={form}
          name="email"
          label="Email"
          isOptional
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={saveAccount}
        />
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
