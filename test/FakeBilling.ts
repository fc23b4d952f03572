export * from '../dev/FakeBilling';
