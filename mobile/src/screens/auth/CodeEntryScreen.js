import { formatPhoneNumber, SIGN_IN_CODE_LENGTH } from '@fullflame/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, SecondaryText } from '../../components/base/AppText';
import { CompactButton } from '../../components/base/Button';
import { WriteErrorNotice } from '../../components/feedback/WriteErrorNotice';
import { CodeInput } from '../../components/form/CodeInput';
import { FieldFrame } from '../../components/form/FieldFrame';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useCountdown } from '../../hooks/useCountdown';
import { useRequestCode, useVerifyCode } from '../../services/session';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/toast';

const RESEND_DELAY_SECONDS = 60;

const isCodeRejection = (error) => ['code_incorrect', 'code_void'].includes(error?.code);

export function CodeEntryScreen({ navigation, route }) {
  const { phone } = route.params;
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const codeRequest = useRequestCode();
  const verification = useVerifyCode();
  const { error } = verification;
  const isCodeVoid = error?.code === 'code_void' || error?.attemptsRemaining === 0;
  const canResend = remainingSeconds === 0 || isCodeVoid;
  const isCodeComplete = code.length === SIGN_IN_CODE_LENGTH;
  const showsRejection = isCodeVoid || (isCodeRejection(error) && !isCodeComplete);

  // A code that was edited during the request is not the rejected one, so it is kept.
  function clearRejectedCode(cause, { code: submittedCode }) {
    if (isCodeRejection(cause)) setCode((currentCode) => (currentCode === submittedCode ? '' : currentCode));
  }

  function verifyCode(completeCode) {
    verification.submit({ phone, code: completeCode }, { onError: clearRejectedCode });
  }

  function changeCode(nextCode) {
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) verifyCode(nextCode);
  }

  function resendCode() {
    codeRequest.submit(phone, {
      onSuccess() {
        restartCountdown();
        setCode('');
        verification.reset();
        showToast({ title: 'New code sent' });
      },
    });
  }

  return (
    <Screen
      title="Enter your code"
      footer={
        <SubmitButton
          write={verification}
          error={isCodeRejection(error) ? null : error}
          label="Sign in"
          disabled={!isCodeComplete || isCodeVoid}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <ScrollBody>
        <View style={layout.tightStack}>
          <SecondaryText variant="input">We sent a {SIGN_IN_CODE_LENGTH}-digit code to</SecondaryText>
          <AppText variant="heading" color={colors.accentBright}>
            {formatPhoneNumber(phone)}
          </AppText>
        </View>
        <FieldFrame isRevealed errorMessage={showsRejection && getErrorMessage(error)}>
          {/* The key mounts a new, focused input once a void code has been replaced. */}
          <CodeInput key={isCodeVoid} code={code} editable={!isCodeVoid} onChange={changeCode} />
        </FieldFrame>
        <WriteErrorNotice error={codeRequest.error} />
        <View style={layout.spreadRow}>
          {canResend ? (
            <CompactButton
              needsConnection
              label={codeRequest.error?.isRetryable ? 'Retry sending' : 'Resend code'}
              isBusy={codeRequest.isPending}
              onPress={resendCode}
            />
          ) : (
            <SecondaryText>Resend in {remainingSeconds} s</SecondaryText>
          )}
          <CompactButton label="Change number" variant="text" onPress={() => navigation.goBack()} />
        </View>
      </ScrollBody>
    </Screen>
  );
}
