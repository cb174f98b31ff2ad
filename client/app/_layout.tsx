export { RootLayout as default } from "../src/navigation/RootLayout";
export { ErrorScreen as ErrorBoundary } from "../src/navigation/ErrorScreen";
