import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AuthFooterLink } from '../../components/auth/AuthFooterLink';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { CredentialFields } from '../../components/auth/CredentialFields';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { PendingInviteBanner } from '../../components/invites/PendingInviteBanner';
import { useSignInForm } from '../../hooks/auth/useSignInForm';
import type { AuthScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const form = useSignInForm((params) => navigation.navigate('CodeSignIn', params));

  return (
    <AuthLayout title="Weeklane" subtitle="Your week and your team’s work, together">
      <PendingInviteBanner />
      {form.hasSessionExpired && (
        <Banner
          tone="info"
          icon="information"
          title="You’ve been signed out"
          message="Any unsent changes are safe. Sign in again to send them."
        />
      )}
      <CredentialFields form={form} onSubmit={form.signIn} />
      <View style={styles.actions}>
        <Button
          label="Forgot password?"
          variant="link"
          isBusy={form.isSendingResetCode}
          style={styles.forgotLink}
          onPress={() => form.sendCode({ isPasswordForgotten: true })}
        />
        <Button label="Sign in" isBusy={form.isSigningIn} onPress={form.signIn} />
        <Button
          label="E-mail me a code"
          variant="secondary"
          icon="email-fast-outline"
          isBusy={form.isSendingCode}
          onPress={() => form.sendCode({ isPasswordForgotten: false })}
        />
      </View>
      <AuthFooterLink
        question="New here?"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp', { email: form.emailField.props.value })}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: -spacing.lg },
  forgotLink: { alignSelf: 'flex-end' },
});
