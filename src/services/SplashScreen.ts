export interface SplashScreen {
  hideSplash(): Promise<void>;
}
