import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useEmailInviteForm } from '../../hooks/invites/useEmailInviteForm';
import type { OpenInvites } from '../../hooks/invites/useOpenInvites';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import type { Theme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { EmailField } from '../forms/EmailField';
import { Section } from '../layout/Section';
import { Text } from '../primitives/Text';

export function EmailInviteSection({ invites, boardId }: { invites: OpenInvites; boardId: string }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isLargeFontScale = useIsLargeFontScale();
  const form = useEmailInviteForm(boardId, invites.createInvite);

  return (
    <Section label="Invite by e-mail">
      <View style={styles.card}>
        <EmailField
          label="E-mail addresses"
          isLabelHidden
          placeholder={isLargeFontScale ? 'E-mail' : 'name@example.com'}
          textContentType="emailAddress"
          value={form.text}
          onChangeText={form.changeText}
          errorMessage={form.errorMessage}
          readOnly={form.isBusy}
          returnKeyType="send"
          onSubmitEditing={form.sendInvites}
          trailing={
            <Button
              label={form.emailCount > 1 ? `Send ${form.emailCount}` : 'Send'}
              accessibilityLabel="Send invites"
              variant="link"
              isBusy={form.isBusy}
              onPress={form.sendInvites}
              style={styles.sendButton}
            />
          }
        />
        <Text variant="detail" color="onSurfaceVariant">
          Separate addresses with a space or a comma. Everyone gets their own code.
        </Text>
      </View>
    </Section>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: { ...card, gap: spacing.sm, padding: spacing.md },
    sendButton: { paddingRight: spacing.lg },
  });
}
