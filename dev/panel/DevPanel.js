import { useStore } from 'zustand';
import { convertToLocalPhone } from '../../src/utils/phone';
import testLogins from '../testLogins.json';
import { CopyRow, ToggleRow } from './PanelRows';
import { useLatestOtp } from './useLatestOtp';
import './panel.css';

function Section({ title, children }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

function LatestOtp() {
  const { data: otp, isError } = useLatestOtp();
  if (isError) return <p className="panel-note">The dev server is not answering.</p>;
  if (!otp) return <p className="panel-note">None sent yet. The administrator needs one.</p>;
  return <CopyRow label="Sent to" detail={convertToLocalPhone(otp.phone)} value={otp.code} />;
}

function LastOpenedLink({ links }) {
  const url = useStore(links.state, (state) => state.openedUrls.at(-1));
  if (!url) return <p className="panel-note">Calls, WhatsApp and navigation appear here.</p>;
  return <p className="panel-note panel-link">{decodeURI(url)}</p>;
}

function DeviceToggles({ network, location }) {
  const isOnline = useStore(network.state, (state) => state.isOnline);
  const permission = useStore(location.state, (state) => state.foregroundPermission);
  return (
    <>
      <ToggleRow
        label="Offline"
        isOn={!isOnline}
        onChange={(isOffline) => network.state.setState({ isOnline: !isOffline })}
      />
      <ToggleRow
        label="Location permission"
        isOn={permission === 'granted'}
        onChange={(isGranted) => setLocationPermission(location, isGranted)}
      />
    </>
  );
}

function setLocationPermission(location, isGranted) {
  location.state.setState({ foregroundPermission: isGranted ? 'granted' : 'blocked' });
  // The app re-reads permissions when it returns to the foreground, as from the system settings.
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Shows what the fakes recorded and changes their state. It is not part of the app. */
export function DevPanel({ device }) {
  return (
    <aside className="panel" aria-label="Dev panel" dir="ltr" lang="en">
      <header>
        <h1>Trosi dev panel</h1>
        <p>Each browser tab is a separate phone.</p>
      </header>
      <Section title="Test logins">
        {Object.values(testLogins).map(({ phone, name, description }) => (
          <CopyRow key={phone} label={description} detail={name} value={phone} />
        ))}
      </Section>
      <Section title="Latest sign-in code">
        <LatestOtp />
      </Section>
      <Section title="Last opened link">
        <LastOpenedLink links={device.links} />
      </Section>
      <Section title="Device">
        <DeviceToggles network={device.network} location={device.location} />
      </Section>
    </aside>
  );
}
