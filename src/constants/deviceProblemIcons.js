import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import VolumeX from 'lucide-react-native/icons/volume-x';

export const DEVICE_PROBLEM_ICONS = {
  locationOff: LocateOff,
  locationDenied: MapPin,
  locationBlocked: MapPinOff,
  locationApproximate: Crosshair,
  locationMocked: ShieldAlert,
  backgroundDenied: LocateFixed,
  backgroundBlocked: LocateFixed,
  notificationsDenied: BellRing,
  notificationsBlocked: BellOff,
  alertMuted: VolumeX,
  batteryOptimized: BatteryWarning,
  fullScreenUnconfirmed: Smartphone,
};
