/** True for a failed system call, such as a write to a full disk, as opposed to invalid input. */
export function isSystemError(error: unknown): boolean {
  return error instanceof Error && "syscall" in error;
}
