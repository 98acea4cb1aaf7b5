import '../src/theme/configureTheme';
