import { MenuButton } from '../../components/navigation/MenuButton';
import { Screen } from '../../components/ui/Screen';

export function CustomerHomeScreen() {
  return <Screen subheader={<MenuButton />} />;
}
