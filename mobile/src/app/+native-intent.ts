import { deferLinkUntilSignIn } from "@/stores/deferredLinkStore";

export function redirectSystemPath({ path }: { path: string }): string {
  deferLinkUntilSignIn(path);
  return path;
}
