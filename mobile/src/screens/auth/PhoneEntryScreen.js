import { createPhoneSchema, getCallingCode } from '@fullflame/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Image, Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import logoImage from '../../../assets/logo.png';
import { AppText, SecondaryText } from '../../components/base/AppText';
import { CallOfficeButton } from '../../components/base/CallOfficeButton';
import { Notice } from '../../components/feedback/Notice';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useSupplier } from '../../context/SupplierContext';
import { useRequestCode, useSession } from '../../services/session';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';

export function PhoneEntryScreen({ navigation }) {
  const { supplierName, countryCode } = useSupplier();
  const { endCode } = useSession();
  const codeRequest = useRequestCode();
  const form = useForm({
    defaultValues: { phone: '' },
    resolver: zodResolver(z.object({ phone: createPhoneSchema(countryCode) })),
  });
  const isUnregistered = codeRequest.error?.code === 'not_registered';

  const sendCode = form.handleSubmit(({ phone }) => {
    // Code entry's KeyboardAvoidingView would ignore a keyboard that is already open when it mounts.
    Keyboard.dismiss();
    codeRequest.submit(phone, {
      onSuccess: () => navigation.navigate('CodeEntry', { phone }),
      onError: (error) =>
        error.code === 'not_registered' && form.setError('phone', { message: getErrorMessage(error) }),
    });
  });

  return (
    <Screen
      footer={
        <SubmitButton
          write={codeRequest}
          error={isUnregistered ? null : codeRequest.error}
          label="Send code"
          onPress={sendCode}
        />
      }
    >
      <ScrollBody>
        <View style={styles.brand}>
          <Image aria-hidden source={logoImage} style={styles.logo} />
          <AppText role="heading" variant="display">
            Fullflame
          </AppText>
          <SecondaryText variant="input" style={layout.centeredText}>
            Gas from {supplierName}, to your door.
          </SecondaryText>
        </View>
        {endCode && <Notice message={getErrorMessage({ code: endCode })} />}
        <TextField
          form={form}
          name="phone"
          label="Mobile number"
          hint="Use the number registered with the office. We’ll text you a code."
          prefix={getCallingCode(countryCode)}
          inputMode="tel"
          autoComplete="tel"
          returnKeyType="send"
          onChange={() => codeRequest.error && codeRequest.reset()}
          onSubmitEditing={sendCode}
        />
        {(isUnregistered || endCode === 'account_deactivated') && <CallOfficeButton />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  logo: { width: 96, height: 96 },
});
