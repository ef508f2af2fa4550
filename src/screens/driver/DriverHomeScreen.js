import { MenuButton } from '../../components/navigation/MenuButton';
import { Screen } from '../../components/ui/Screen';

export function DriverHomeScreen() {
  return <Screen subheader={<MenuButton />} />;
}
