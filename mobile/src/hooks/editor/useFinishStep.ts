import { router, useNavigation } from "expo-router";
import { Keyboard } from "react-native";

import { getNextStep, type EditorStep } from "@/helpers/editor/steps";
import { useHomeRoute } from "@/hooks/navigation/useHomeRoute";

/** The returned function opens the wizard's next screen, or returns to the step's opener. */
export function useFinishStep(step: EditorStep, isWizard: boolean): (officeId: string) => void {
  const navigation = useNavigation();
  const homeRoute = useHomeRoute();
  const nextStep = getNextStep(step);

  return (officeId) => {
    // The user can go back while the step is being saved.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();

    if (!isWizard) {
      if (router.canGoBack()) router.back();
      else router.replace(`/editor/${officeId}`);
    } else if (nextStep) {
      router.push(`/editor/${officeId}/${nextStep}?mode=wizard`);
    } else {
      router.dismissTo(homeRoute);
      router.push(`/editor/${officeId}`);
    }
  };
}
