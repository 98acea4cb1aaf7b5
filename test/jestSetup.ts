import '../src/theme/configureTheme';

// react-native-navigation's mock triggers this deprecation warning once in each test file.
const printWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith('[remx] connect()')) {
    printWarning(...values);
  }
};
