export const TABS = [
  {route: {name: 'Flights'}, icon: 'flights'},
  {route: {name: 'Settings'}, icon: 'settings'},
] as const;
