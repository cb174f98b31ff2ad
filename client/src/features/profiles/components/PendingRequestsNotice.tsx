// SCAFFOLD(friends)

/** Says how many of the follow requests that the rider sent are pending. Renders nothing for none. */
export function PendingRequestsNotice() {
  return null;
}
