import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../atoms/Button';

/** The last control of an editor. `onPress` must ask for confirmation. */
export function DeleteButton(props: { label: string; onPress(): void }) {
  return <Button variant="danger" icon={Trash} {...props} />;
}
