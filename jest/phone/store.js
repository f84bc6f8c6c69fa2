// The billing module, answering as its Kotlin and Swift relay Play and StoreKit.
const { Platform } = require('react-native');

const isAndroid = Platform.OS === 'android';
let listeners = [];
const announce = () => Promise.all(listeners.map(listener => listener()));

const purchase = state => ({
  token: 'token',
  productIds: ['hisaab_pro'],
  state,
  isVerified: true,
  isSuspended: false,
  isFinished: false,
});

const store = {
  reset() {
    listeners = [];
    Object.assign(store, {
      listed: [],
      /** How the user's next purchase goes: paid, delayed, cancelled or declined. */
      payment: 'paid',
      purchasesStarted: 0,
      /** The account subscribed on another phone. */
      ownedElsewhere: false,
      cancelsSignIn: false,
    });
  },
  confirmPayment() {
    store.listed = [purchase('purchased')];
    return announce();
  },
  /** Neither store sends word of it. */
  expire: () => (store.listed = []),
};

const StoreBilling = {
  start: async () => {},
  getOffers: async () => [
    { token: '', isBasePlan: true, price: '₹1,499.00', period: 'P1Y' },
  ],
  getPurchases: async () =>
    isAndroid && store.ownedElsewhere ? [purchase('purchased')] : store.listed,
  async buy() {
    store.purchasesStarted++;
    if (store.payment === 'declined') {
      throw new Error('The payment was declined');
    }
    if (store.payment === 'cancelled') {
      return 'cancelled';
    }
    // StoreKit lists nothing until it is approved. Play lists it as pending.
    if (store.payment === 'delayed' && !isAndroid) {
      return 'pending';
    }
    store.listed = [
      purchase(store.payment === 'paid' ? 'purchased' : 'pending'),
    ];
    if (isAndroid) {
      announce();
    }
    return 'completed';
  },
  async finish() {
    store.listed = store.listed.map(each => ({ ...each, isFinished: true }));
  },
  async sync() {
    if (!isAndroid && store.cancelsSignIn) {
      return 'cancelled';
    }
    if (store.ownedElsewhere) {
      store.listed = [purchase('purchased')];
    }
    return 'completed';
  },
  onPurchasesChanged: listener => listeners.push(listener),
};

module.exports = { store, modules: { StoreBilling } };
