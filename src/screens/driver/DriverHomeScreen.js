import { AvailabilityCard } from '../../components/driver/AvailabilityCard';
import { DeviceProblemBanner } from '../../components/driver/DeviceProblemBanner';
import { DriverHomeHeader } from '../../components/driver/DriverHomeHeader';
import { DriverHomeMap } from '../../components/driver/DriverMap';
import { TodaySummary } from '../../components/driver/TodaySummary';
import { VerificationPrompt } from '../../components/driver/VerificationPrompt';
import { MapScreen } from '../../components/map/MapScreen';
import { useVerificationStatus } from '../../store/dutyStore';

export function DriverHomeScreen() {
  const verificationStatus = useVerificationStatus();
  const isApproved = verificationStatus === 'approved';

  return (
    <MapScreen
      renderMap={(insets) => <DriverHomeMap insets={insets} />}
      header={
        <>
          <DriverHomeHeader isVerified={isApproved} />
          {isApproved && <DeviceProblemBanner />}
        </>
      }
    >
      <AvailabilityCard />
      {isApproved ? <TodaySummary /> : <VerificationPrompt status={verificationStatus} />}
    </MapScreen>
  );
}
