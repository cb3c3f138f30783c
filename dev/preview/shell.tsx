import { useState, type ReactNode } from 'react';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { isOffline, setOffline } from './offlineSwitch';
import { renderPage } from './renderPage';
import { SentMessages } from './SentMessages';

const FRAME_NAME = 'phone';
const FRAME_WIDTHS = [320, 390, 430];

/** Restarts the app in the frame with one launch parameter; see `app.tsx`. */
function LaunchButtons({
  parameter,
  labels,
}: {
  parameter: string;
  labels: Record<string, string>;
}): ReactNode {
  return Object.entries(labels).map(([value, label]) => (
    <button key={value} onClick={() => window.open(`app.html?${parameter}=${value}`, FRAME_NAME)}>
      {label}
    </button>
  ));
}

function Shell(): ReactNode {
  const [frameWidth, setFrameWidth] = useState(390);
  const [isOfflineSelected, setIsOfflineSelected] = useState(isOffline);
  const loginLabels = Object.fromEntries(
    Object.entries(TEST_LOGINS).map(([name, { label }]) => [name, label]),
  );

  function toggleOffline(): void {
    setOffline(!isOfflineSelected);
    setIsOfflineSelected(!isOfflineSelected);
  }

  return (
    <main>
      <iframe name={FRAME_NAME} title="Netrota" src="app.html" width={frameWidth} />
      <aside>
        <h1>Netrota preview</h1>
        <small>The password of every test login is {TEST_PASSWORD}</small>
        <h2>Sign in as</h2>
        <div className="choices">
          <LaunchButtons parameter="login" labels={loginLabels} />
        </div>
        <h2>Language and theme</h2>
        <div className="choices">
          <LaunchButtons parameter="locale" labels={{ tr: 'Türkçe', en: 'English' }} />
          <LaunchButtons parameter="theme" labels={{ light: 'Light', dark: 'Dark' }} />
        </div>
        <h2>Phone</h2>
        <div className="choices">
          {FRAME_WIDTHS.map((width) => (
            <button key={width} aria-pressed={width === frameWidth} onClick={() => setFrameWidth(width)}>
              {width} pt
            </button>
          ))}
          <button aria-pressed={isOfflineSelected} onClick={toggleOffline}>
            Offline
          </button>
        </div>
        <h2>Sent messages</h2>
        <SentMessages />
      </aside>
    </main>
  );
}

renderPage(<Shell />);
