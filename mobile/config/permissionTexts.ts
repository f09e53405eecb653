const PORTUGUESE_TEXTS = {
  NSCalendarsUsageDescription:
    "O Meu Mocho adiciona ao seu calendário os períodos que você reservou.",
  NSCalendarsWriteOnlyAccessUsageDescription:
    "O Meu Mocho adiciona ao seu calendário os períodos que você reservou.",
  NSCameraUsageDescription:
    "O Meu Mocho usa a câmera para fotografar e filmar o consultório que você anuncia.",
  // react-native-passkeys queries Face ID through LAContext, and Apple requires a text for that API.
  NSFaceIDUsageDescription: "O Meu Mocho usa o Face ID para você entrar com sua chave de acesso.",
  NSLocationWhenInUseUsageDescription:
    "O Meu Mocho usa sua localização para mostrar os consultórios perto de você.",
  NSMicrophoneUsageDescription:
    "O Meu Mocho usa o microfone para gravar o som dos vídeos do seu consultório.",
  // Never shown. expo-location links Core Motion, and the App Store rejects that without a text.
  NSMotionUsageDescription: "O Meu Mocho não usa seus dados de movimento.",
  NSPhotoLibraryUsageDescription:
    "O Meu Mocho usa as fotos e os vídeos que você escolher no anúncio do seu consultório.",
};

const ENGLISH_TEXTS: typeof PORTUGUESE_TEXTS = {
  NSCalendarsUsageDescription: "Meu Mocho adds the periods you booked to your calendar.",
  NSCalendarsWriteOnlyAccessUsageDescription:
    "Meu Mocho adds the periods you booked to your calendar.",
  NSCameraUsageDescription:
    "Meu Mocho uses the camera to take photos and videos of the office you list.",
  NSFaceIDUsageDescription: "Meu Mocho uses Face ID to sign you in with your passkey.",
  NSLocationWhenInUseUsageDescription: "Meu Mocho uses your location to show the offices near you.",
  NSMicrophoneUsageDescription:
    "Meu Mocho uses the microphone to record the sound in videos of your office.",
  NSMotionUsageDescription: "Meu Mocho does not use your motion data.",
  NSPhotoLibraryUsageDescription:
    "Meu Mocho uses the photos and videos you choose in your office's listing.",
};

/** The texts of iOS permission prompts. Android writes its own. */
export const PERMISSION_TEXTS = { "pt-BR": PORTUGUESE_TEXTS, en: ENGLISH_TEXTS };
