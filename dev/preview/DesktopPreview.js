import { useEffect, useState } from 'react';
import { CONTROLS } from './controls';

/**
 * The phone frame and the control panel. The app runs in an iframe so that its
 * modals and window dimensions are those of the phone.
 */
export const DesktopPreview = ({ appUrl }) => {
  const [launch, setLaunch] = useState(null);

  useEffect(() => {
    const handleLaunch = ({ detail: appWindow }) =>
      setLaunch({ appWindow, id: appWindow.performance.timeOrigin });
    window.addEventListener('twoply:launch', handleLaunch);
    return () => window.removeEventListener('twoply:launch', handleLaunch);
  }, []);

  return (
    <main className="desktop">
      <div className="phone">
        <iframe title="Twoply" src={appUrl} />
      </div>
      <aside className="controls">
        <h1>Twoply preview</h1>
        <p>These controls stand in for the phone.</p>
        {launch && (
          <div key={launch.id} className="sections">
            {CONTROLS.map((Control, index) => (
              <Control
                key={index}
                appWindow={launch.appWindow}
                platform={launch.appWindow.twoply.platform}
              />
            ))}
          </div>
        )}
      </aside>
    </main>
  );
};
