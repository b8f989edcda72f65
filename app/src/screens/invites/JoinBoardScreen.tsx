import { INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { CodeField } from '../../components/forms/CodeField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/primitives/Text';
import { useThemedStyles } from '../../context/ThemeContext';
import { useJoinBoardForm } from '../../hooks/invites/useJoinBoardForm';
import { useOpenJoinedBoard } from '../../hooks/invites/useOpenJoinedBoard';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import type { StackScreenProps } from '../../navigation/routes';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

/** At a larger scale a code of wide letters does not fit the field of a small device. */
const CODE_MAX_FONT_SCALE = 1.1;

export function JoinBoardScreen({ route }: StackScreenProps<'JoinBoard'>): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isLargeFontScale = useIsLargeFontScale();
  const linkCode = route.params?.code;
  const form = useJoinBoardForm(linkCode, useOpenJoinedBoard());

  return (
    <Screen header={<StackHeader title="Join a board" isModal />}>
      <ScrollContent footer={<Button label="Join board" isBusy={form.isBusy} onPress={form.submitCode} />}>
        <View style={styles.card}>
          <Text variant="section" role="heading" isCentered style={styles.heading}>
            {linkCode ? 'You’re invited to a board' : 'Enter your invite code'}
          </Text>
          <CodeField
            label="Invite code"
            isLabelHidden
            placeholder="••••-••••"
            value={form.text}
            onChangeText={form.changeText}
            errorMessage={form.errorMessage}
            maxFontSizeMultiplier={CODE_MAX_FONT_SCALE}
            autoFocus={!linkCode}
            autoCapitalize="characters"
            textContentType="none"
            returnKeyType="go"
            onSubmitEditing={form.submitCode}
          />
          <View style={styles.fieldFooter}>
            <Button
              label={isLargeFontScale ? 'Paste' : 'Paste code or link'}
              variant="link"
              icon="content-paste"
              onPress={form.pasteCode}
              style={styles.pasteButton}
            />
            <Text
              variant="detail"
              color={form.codeLength > INVITE_CODE_LENGTH ? 'danger' : 'onSurfaceVariant'}
              isTabular
              aria-label={`${form.codeLength} of ${INVITE_CODE_LENGTH} characters`}
            >
              {form.codeLength}/{INVITE_CODE_LENGTH}
            </Text>
          </View>
          <Text variant="detail" color="onSurfaceVariant" isCentered>
            The board’s members will see your name and photo. Your calendar stays private.
          </Text>
        </View>
        {(!linkCode || form.isInviteInvalid) && (
          <Banner
            tone="info"
            icon="information"
            title="Need a code?"
            message={`Ask the board’s owner for one. Each code works for one person and lasts ${INVITE_LIFETIME_DAYS} days.`}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: {
      ...card,
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xl,
      paddingBottom: spacing.lg,
      borderRadius: radius.large,
    },
    heading: { marginBottom: spacing.md },
    fieldFooter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
    pasteButton: { flexShrink: 1 },
  });
}
