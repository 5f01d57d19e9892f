export const IslandSkinSection = () => null;
