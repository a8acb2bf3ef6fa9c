/** The addresses use example.com, which is reserved for documentation. */
export function createConfig({apiUrl = 'http://localhost:3000'} = {}) {
  return {
    apiUrl,
    supportEmail: 'support@example.com',
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    sentryDsn: '',
    productIds: {weekly: 'takeapart.weekly', monthly: 'takeapart.monthly'},
    masteringApp: {
      name: 'Takeapart Master',
      storeUrl: 'https://example.com/mastering',
      androidPackage: 'com.example.mastering',
      iosUrlScheme: 'examplemastering',
    },
  };
}
