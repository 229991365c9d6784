import { codegenConfig } from '../../package.json';
import { findMatches } from './projectFiles';

const SPECIFICATION = `${codegenConfig.jsSrcsDir}/NativeStoreBilling.ts`;
const ANDROID_MODULE = 'android/app/src/main/java/app/kotsulog/billing/StoreBillingModule.kt';
const IOS_MODULE = 'ios/Kotsulog/Billing/StoreBillingModule.mm';

const methodNames = findMatches(SPECIFICATION, /^ {2}(\w+)\(/gm);

it('implements every method of the specification on Android', () => {
  expect(findMatches(ANDROID_MODULE, /override fun (\w+)\(.*Promise\)/g)).toEqual(methodNames);
});

it('implements every method of the specification on iOS', () => {
  expect(findMatches(IOS_MODULE, /^- \(void\)(\w+):/gm)).toEqual(methodNames);
});

it('registers the iOS class under the module name', () => {
  const [moduleName] = findMatches(SPECIFICATION, /getEnforcing<Spec>\('(\w+)'\)/g);
  const [className] = findMatches(IOS_MODULE, /@implementation (\w+)/g);

  expect(codegenConfig.ios.modulesProvider).toEqual({ [moduleName]: className });
});

it("sells the adapter's products in the StoreKit configuration", () => {
  const adapterIds = findMatches('src/services/device/deviceBilling.ts', /storeId: '(.+)'/g);
  const storeKitIds = findMatches(
    'ios/Kotsulog/Billing/Products.storekit',
    /"productID" ?: "(.+)"/g,
  );

  expect(new Set(storeKitIds)).toEqual(new Set(adapterIds));
});
