import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../../components/atoms/Icon';
import { Stack } from '../../../../components/atoms/Stack';
import { radii } from '../../../../theme';

export function CheckMark({ color, isChecked }: { color: string; isChecked: boolean }) {
  return (
    <Stack
      align="center"
      justify="center"
      style={[styles.circle, { borderColor: color }, isChecked && { backgroundColor: color }]}
    >
      {isChecked && <Icon source={Check} color="card" size={16} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  circle: { width: 24, height: 24, borderWidth: 2, borderRadius: radii.pill },
});
