import { LINK_PREFIX, LINK_TABS } from '../../constants/extensions';

/** Returns the route that `url` opens, or null. Parameters are never read. */
export const getLinkRoute = url => {
  const [address] = url.toLowerCase().split(/\/?(?:[?#]|$)/);
  const match = Object.entries(LINK_TABS).find(
    ([name]) => address === LINK_PREFIX + name,
  );
  return match ? { name: 'Tabs', params: { screen: match[1] } } : null;
};
