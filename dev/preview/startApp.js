import { App } from '../../App';
import { fonts } from '../../theme';
import { SCENARIOS, seedScenario } from '../scenarios';
import { createPreviewPlatform } from './platform/createPreviewPlatform';
import { openDatabaseFile } from './platform/openDatabaseFile';

const FONT_FAMILIES = [...Object.values(fonts), 'MaterialDesignIcons'];

const loadFonts = () =>
  Promise.all(FONT_FAMILIES.map(name => document.fonts.load(`1em ${name}`)));

/** Returns the scenario named in the URL, or null when the URL names none. */
const readScenario = () => {
  const name = new URLSearchParams(location.search).get('scenario');
  if (name !== null && !Object.hasOwn(SCENARIOS, name)) {
    const names = Object.keys(SCENARIOS).join(', ');
    throw new Error(`Unknown scenario "${name}". Available: ${names}.`);
  }
  return name && SCENARIOS[name];
};

const clearBrowserStorage = async () => {
  localStorage.clear();
  sessionStorage.clear();
  await (await openDatabaseFile()).deleteFile();
};

const preparePlatform = async scenario => {
  if (!scenario) {
    return createPreviewPlatform();
  }
  await clearBrowserStorage();
  const platform = await createPreviewPlatform();
  await seedScenario(platform, scenario);
  const url = new URL(location.href);
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
  return platform;
};

/** Renders the app into the React `root`, and sets `window.twoply.platform`. */
export const startApp = async root => {
  root.render(<p className="launch-message">Loading…</p>);
  try {
    const scenario = readScenario();
    const [platform] = await Promise.all([
      preparePlatform(scenario),
      loadFonts(),
    ]);
    window.twoply = { platform };
    root.render(<App platform={platform} />);
    window.parent.dispatchEvent(
      new CustomEvent('twoply:launch', { detail: window }),
    );
    scenario?.onLaunch?.(platform).catch(console.error);
  } catch (error) {
    console.error(error);
    root.render(<p className="launch-message">{error.message}</p>);
  }
};
