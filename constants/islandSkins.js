import { colors } from '../theme';

/**
 * Styles of the Live Activity; the first is the default. `symbolName` is an SF
 * Symbol, and `iconName` is its counterpart in the Settings preview.
 */
export const ISLAND_SKINS = [
  {
    id: 'default',
    name: 'Classic',
    memberOnly: false,
    startColor: colors.primary,
    endColor: colors.primarySurface,
    accentColor: '#CDE8D0',
    symbolName: 'leaf.fill',
    iconName: 'leaf',
  },
  {
    id: 'onsen',
    name: 'Onsen',
    memberOnly: true,
    startColor: '#17555F',
    endColor: '#4A2A25',
    accentColor: '#FFD2A8',
    symbolName: 'drop.fill',
    iconName: 'water',
  },
  {
    id: 'starlight',
    name: 'Starlight',
    memberOnly: true,
    startColor: '#33347F',
    endColor: '#0E1030',
    accentColor: '#FFE28A',
    symbolName: 'sparkles',
    iconName: 'creation',
  },
  {
    id: 'neon',
    name: 'Neon',
    memberOnly: true,
    startColor: '#7A1566',
    endColor: '#1A0B38',
    accentColor: '#6FF5EC',
    symbolName: 'bolt.fill',
    iconName: 'lightning-bolt',
  },
];
