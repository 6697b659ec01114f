export const links = {
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openSettings: async () => window.alert('A phone opens its settings here.'),
};
