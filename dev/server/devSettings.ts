export const DEV_SETTINGS = {
  AUTH_SECRET: "this secret signs tokens in development only",
  TRUST_PROXY: "0",
  MAX_REQUESTS_PER_MINUTE_PER_IP: "0",
  PASSKEY_DOMAIN: "localhost",
  PASSKEY_ORIGIN: "http://localhost:8081",
  APPLE_TEAM_ID: "0000000000",
  ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill("00").join(":"),
  COMPANY_NAME: "Meu Mocho Demonstração Ltda.",
  COMPANY_TAX_ID: "00.000.000/0000-00",
  COMPANY_ADDRESS: "Rua de Exemplo, 100, São Paulo, SP",
  DATA_PROTECTION_OFFICER_NAME: "Helena Prado",
  SUPPORT_EMAIL: "suporte@meumocho.invalid",
};
