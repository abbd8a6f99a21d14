import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PAGE_MARGIN} from '../theme';
import {LiveText} from './AppText';
import {ClearDialog, type ClearTarget} from './ClearDialog';
import {TextButton} from './TextButton';

/** The count above a list of saved items, with its Clear all button. */
export function ClearAllRow({
  target,
  summary,
}: {
  target: ClearTarget;
  summary: string;
}): ReactNode {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <View style={styles.row}>
      <LiveText variant="detail" color="textSecondary" style={styles.summary}>
        {summary}
      </LiveText>
      <TextButton
        label="Clear all"
        color="dangerText"
        onPress={() => setIsDialogVisible(true)}
      />
      <ClearDialog
        target={target}
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The 44-point touch target overlaps the header's padding.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -6,
    paddingHorizontal: PAGE_MARGIN,
  },
  summary: {flex: 1},
});
