import type { Login } from '../processes/api-server';

export const DEMO_PASSWORD = 'croquis2027';

export const STAFF_LOGIN: Login = {
  fullName: 'Ines Duarte',
  email: 'ines@example.com',
  password: DEMO_PASSWORD,
};
export const TUTOR_LOGIN: Login = {
  fullName: 'Marco Bellini',
  email: 'marco@example.com',
  password: DEMO_PASSWORD,
};
export const STUDENT_LOGIN: Login = {
  fullName: 'Asha Verma',
  email: 'asha@example.com',
  password: DEMO_PASSWORD,
};
