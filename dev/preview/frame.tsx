import { useRef, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { SCENARIOS, type Scenario } from './scenarios';

const SYSTEM_SCHEME = 'light dark';

const DEVICE_SIZES: Record<string, { width: number; height: number }> = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 640 },
  Tablet: { width: 820, height: 1180 },
  'Tablet, landscape': { width: 1180, height: 820 },
};

/** The page around the app: the phone's frame and the scenario switches. */
function PreviewPage(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [deviceName, setDeviceName] = useState('Phone');
  const [colorScheme, setColorScheme] = useState(SYSTEM_SCHEME);
  const [query, setQuery] = useState(
    () => new URLSearchParams(location.search),
  );
  const [launch, setLaunch] = useState({ query, count: 0 });

  function switchScenario(
    name: string,
    scenario: Scenario,
    isEnabled: boolean,
  ): void {
    const nextQuery = new URLSearchParams(query);
    if (isEnabled) {
      nextQuery.set(name, '');
    } else {
      nextQuery.delete(name);
    }
    setQuery(nextQuery);
    history.replaceState(null, '', `?${nextQuery}`);

    const services = frame.current?.contentWindow?.standIns;
    if (scenario.revert && services) {
      (isEnabled ? scenario.apply : scenario.revert)(services);
    } else {
      setLaunch({ query: nextQuery, count: launch.count + 1 });
    }
  }

  return (
    <>
      <iframe
        key={launch.count}
        ref={frame}
        title="Cloche"
        src={`phone.html?${launch.query}`}
        style={{ ...DEVICE_SIZES[deviceName], colorScheme }}
      />
      <aside>
        <h1>Cloche preview</h1>
        <p>
          Replies here are scripted: no model runs in the browser. Downloads,
          photos and recordings are generated, and a reload erases everything.
        </p>
        <h2>Device</h2>
        <select
          aria-label="Device"
          onChange={event => setDeviceName(event.target.value)}
        >
          {Object.keys(DEVICE_SIZES).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
        <select
          aria-label="Theme"
          onChange={event => setColorScheme(event.target.value)}
        >
          <option value={SYSTEM_SCHEME}>System theme</option>
          <option value="light">Light</option>
          <option value="dark">Dark</option>
        </select>
        <h2>Scenarios</h2>
        {Object.entries(SCENARIOS).map(([name, scenario]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={query.has(name)}
              onChange={event =>
                switchScenario(name, scenario, event.target.checked)
              }
            />
            {scenario.label}
          </label>
        ))}
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<PreviewPage />);
