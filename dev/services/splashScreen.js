export function createSplashScreen() {
  return {hide: async () => {}};
}
