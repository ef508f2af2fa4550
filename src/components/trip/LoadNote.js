import Package from 'lucide-react-native/icons/package';
import { Notice } from '../ui/Notice';

export function LoadNote({ note, tone = 'warning' }) {
  return note ? <Notice icon={Package} tone={tone} message={note} /> : null;
}
