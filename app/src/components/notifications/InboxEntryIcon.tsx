import { taskStatusSchema, type InboxEntry, type InboxNotification } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_COLORS } from '../../config/taskLabels';
import { useTheme, useThemedStyles } from '../../context/ThemeContext';
import type { IconName } from '../../styles/icons';
import type { ColorName, Theme } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Avatar } from '../primitives/Avatar';
import { Icon } from '../primitives/Icon';

const AVATAR_SIZE = 40;
const BADGE_SIZE = 20;

function getKindSymbol({ kind, value }: InboxNotification): { icon: IconName; color: ColorName } {
  switch (kind) {
    case 'assigned':
      return { icon: 'account', color: 'accent' };
    case 'dueSoon':
      return { icon: 'clock-outline', color: 'warning' };
    case 'comment':
      return { icon: 'comment', color: 'info' };
    case 'mention':
      return { icon: 'at', color: 'accent' };
    case 'statusChange': {
      const status = taskStatusSchema.parse(value);
      return { icon: status === 'done' ? 'check-bold' : 'arrow-right-thick', color: STATUS_COLORS[status] };
    }
  }
}

/** The actor's avatar with a badge for the notification's kind, or only the kind when there is no actor. */
export function InboxEntryIcon({ entry: { notification, actor } }: { entry: InboxEntry }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const { icon, color } = getKindSymbol(notification);

  if (!actor) {
    return (
      <View style={[styles.circle, styles.tile]}>
        <Icon name={icon} size={22} color={color} />
      </View>
    );
  }
  return (
    <View>
      <Avatar person={actor} size={AVATAR_SIZE} />
      <View style={[styles.circle, styles.badge, { backgroundColor: colors[color] }]}>
        <Icon name={icon} size={12} color="onFill" />
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
    tile: { width: AVATAR_SIZE, height: AVATAR_SIZE, backgroundColor: colors.warningContainer },
    badge: {
      position: 'absolute',
      right: -5,
      bottom: -7,
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      borderWidth: 2,
      borderColor: colors.surface,
    },
  });
}
