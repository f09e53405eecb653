import type { ExpoConfig } from "expo/config";

const COLLECTED_DATA_TYPES = [
  // Contact information
  "Name",
  "EmailAddress",
  "PhoneNumber",
  "PhysicalAddress",
  // Financial information. Card details go to the payment provider's page, never to us.
  "PurchaseHistory",
  "OtherFinancialInfo",
  // Location
  "PreciseLocation",
  // User content
  "PhotosorVideos",
  "OtherUserContent",
  // Diagnostics
  "CrashData",
  // Identifiers: the account, the push token, and the CRO, CPF or CNPJ
  "UserID",
  "DeviceID",
  "OtherDataTypes",
];

// React Native and the Expo modules use these APIs. Apple does not read the manifests of
// statically linked libraries, so the app repeats their reasons.
const ACCESSED_API_REASONS = {
  DiskSpace: ["E174.1", "85F4.1"],
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1"],
};

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig["ios"]>["privacyManifests"] = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
