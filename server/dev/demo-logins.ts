const password = 'noonmark-demo';

export const DEMO_LOGINS = {
  admin: {email: 'admin@noonmark.test', password, displayName: 'Ingrid Solberg'},
  officer: {email: 'officer@noonmark.test', password, displayName: 'Mateo Reyes'},
  viewer: {email: 'viewer@noonmark.test', password, displayName: 'Amara Okafor'},
};
