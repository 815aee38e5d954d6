export const tabs = {
  route: 'Route',
  clients: 'Clients',
  tasks: 'Tasks',
  more: 'More',
  month: 'This Month',
  toBuy: 'To buy',
  myFarm: 'My Farm',
};
