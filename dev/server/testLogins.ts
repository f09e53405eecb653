export const TEST_LOGINS = {
  dentist: { email: "dentista@example.com", password: "meumocho123" },
  owner: { email: "anunciante@example.com", password: "meumocho123" },
};
