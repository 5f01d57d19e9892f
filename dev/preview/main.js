import { createRoot } from 'react-dom/client';
import { DesktopPreview } from './DesktopPreview';
import { startApp } from './startApp';

const MIN_DESKTOP_WIDTH = 760;

const root = createRoot(document.getElementById('root'));

if (window.frameElement || window.innerWidth < MIN_DESKTOP_WIDTH) {
  startApp(root);
} else {
  // The frame applies the query once, so a reload must not repeat it.
  const appUrl = location.href;
  history.replaceState(null, '', location.pathname);
  root.render(<DesktopPreview appUrl={appUrl} />);
}
