import {MINUTE, signInCode} from '../../../../domain';
import {
  ActionButton,
  Notice,
  SealMark,
  TextField,
} from '../../../shared/components';
import {useRouter} from '../../../shared/navigation/routes';
import {WelcomeCard} from '../components/WelcomeCard';
import {useSignIn} from '../hooks/useSignIn';

/** `onLeave` is given where the inspector's saved work lies behind this screen. */
export function SignInScreen({onLeave}: {onLeave?(): void}) {
  const form = useSignIn(onLeave);
  const emblem = <SealMark size={80} />;

  if (form.sentTo) {
    return (
      <WelcomeCard
        emblem={emblem}
        title="Check your e-mail"
        lead={`If ${form.sentTo} belongs to an inspector, a code is on its way. It works for ${signInCode.lifetime / MINUTE} minutes.`}>
        <TextField
          key="code"
          label={`${signInCode.digits}-digit code`}
          value={form.code}
          error={form.problem}
          onChangeText={form.typeCode}
          onSubmitEditing={form.submitCode}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <ActionButton
          label="Sign in"
          busy={form.busy}
          onPress={form.submitCode}
        />
        <ActionButton
          label={
            form.resendInS > 0
              ? `Send again in ${form.resendInS} s`
              : 'Send the code again'
          }
          look="quiet"
          disabled={form.resendInS > 0}
          onPress={form.sendCode}
        />
        <ActionButton
          label="Use another e-mail"
          look="quiet"
          onPress={form.changeEmail}
        />
      </WelcomeCard>
    );
  }

  return (
    <WelcomeCard
      emblem={emblem}
      title="Lotseal"
      lead="Sign in with the e-mail that your certification office has for you.">
      {form.unconfirmed && (
        <Notice
          tone="info"
          title="Please sign in again"
          message="This phone could not confirm your last sign-in, as happens after a restore. Your saved work is still here."
        />
      )}
      <TextField
        key="email"
        label="E-mail"
        value={form.email}
        error={form.problem}
        onChangeText={form.setEmail}
        onSubmitEditing={form.sendCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <ActionButton
        label="Send code"
        busy={form.busy}
        onPress={form.sendCode}
      />
      {form.canUsePasskey && (
        <ActionButton
          label="Use a passkey"
          look="outline"
          icon="finger-print"
          onPress={form.submitPasskey}
        />
      )}
      {onLeave && (
        <ActionButton label="Not now" look="quiet" onPress={onLeave} />
      )}
    </WelcomeCard>
  );
}

export function SignInAgainScreen() {
  return <SignInScreen onLeave={useRouter().goBack} />;
}
