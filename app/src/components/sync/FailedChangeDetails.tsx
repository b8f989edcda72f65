import { useNavigation } from '@react-navigation/native';
import { decodeMentions } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../config/errorMessages';
import { useSession } from '../../context/SessionContext';
import { useData } from '../../hooks/data/useData';
import { useCurrentPlan } from '../../hooks/plans/useCurrentPlan';
import { getUnsavedText } from '../../services/formatting/describeChanges';
import { formatCount } from '../../services/formatting/formatCount';
import { spacing } from '../../styles/tokens';
import type { FailedChange, Failure } from '../../sync/queue/QueueEntry';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';
import { Text } from '../primitives/Text';
import { CopyableText } from './CopyableText';

function FailureReason({ failure, isLimitRaised }: { failure: Failure; isLimitRaised: boolean }): ReactElement {
  if (isLimitRaised) {
    return <Text color="accent">You have room for it now that you’re on Pro.</Text>;
  }
  return (
    <Text color="danger">
      {failure.kind === 'rejected'
        ? getErrorMessage(failure.code)
        : 'A newer edit replaced this. Retry to use yours instead.'}
    </Text>
  );
}

/** The reason for a failure, the text that was not saved, and the actions that resolve it. */
export function FailedChangeDetails({ change }: { change: FailedChange }): ReactElement {
  const navigation = useNavigation();
  const { engine } = useSession();
  const { plan } = useCurrentPlan();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { failure, dependentEntries } = change;
  // The other plan limits apply to invites and uploads, which are not mutations.
  const isBoardLimit = failure.kind === 'rejected' && failure.code === 'board_limit';
  const isLimitRaised = isBoardLimit && plan === 'pro';
  const unsavedText = useData((data) => decodeMentions(getUnsavedText(change), data.members.listAll()));

  return (
    <>
      <View>
        <FailureReason failure={failure} isLimitRaised={isLimitRaised} />
        {dependentEntries.length > 0 && (
          <Text variant="detail" color="onSurfaceVariant">
            {`Retry also brings back ${formatCount(dependentEntries.length, 'change')} made inside it.`}
          </Text>
        )}
      </View>
      {unsavedText !== '' && <CopyableText text={unsavedText} />}
      <View style={styles.actions}>
        <Button
          label="Discard"
          variant="destructive"
          isCompact
          style={styles.action}
          onPress={() => setIsConfirmingDiscard(true)}
        />
        <Button
          label="Retry"
          variant={isLimitRaised ? 'primary' : 'secondary'}
          isCompact
          style={styles.action}
          onPress={() => engine.retryFailedChange(change)}
        />
        {isBoardLimit && !isLimitRaised && (
          <Button
            label="See Pro"
            isCompact
            style={styles.action}
            onPress={() => navigation.navigate('Paywall', { limitCode: 'board_limit' })}
          />
        )}
      </View>
      {isConfirmingDiscard && (
        <Dialog
          title="Discard this change?"
          message="It’s only on this phone, so you won’t be able to get it back."
          actions={[
            {
              label: 'Discard change',
              variant: 'destructive',
              onPress: () => engine.database.discardFailedChange(change),
            },
          ]}
          closeLabel="Keep it"
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
