import type { InviteLink } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInviteSharing } from '../../hooks/invites/useInviteSharing';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../controls/IconButton';
import { RowLayout } from '../rows/RowLayout';

interface OpenInviteRowProps {
  link: InviteLink;
  boardName: string;
  onRevoke: () => void;
}

export function OpenInviteRow({ link, boardName, onRevoke }: OpenInviteRowProps): ReactElement {
  const { codeText, expiryText, shareInvite } = useInviteSharing(link, boardName);
  const { email } = link.invite;
  const label = email ?? codeText;
  const detail = `Expires ${expiryText}`;
  const isLargeFontScale = useIsLargeFontScale();

  const actions = (
    <View style={styles.actions}>
      <IconButton icon="share-variant-outline" iconSize={20} label={`Share invite ${label}`} onPress={shareInvite} />
      <IconButton
        icon="close"
        iconSize={22}
        color="onSurfaceVariant"
        label={`Revoke invite ${label}`}
        onPress={onRevoke}
      />
    </View>
  );

  if (isLargeFontScale) {
    return <RowLayout label={label} detail={detail} footer={actions} />;
  }
  return (
    <RowLayout icon={email ? 'email-outline' : 'key-outline'} label={label} detail={detail}>
      {actions}
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
