import type { Department } from '../../domain/department';

/** Store names, and bank and post office errands. */
export const ERRANDS: Department[] = [
  // Grocery stores
  {
    categories: ['grocery'],
    emoji: '🛒',
    entries: [
      'grocery store, supermarket, grocer, food shopping, grocery shopping, food shop, market, farmers market, greengrocer, butcher, bakery, fishmonger, liquor store, off licence, convenience store, corner shop',
      "Kroger, Safeway, Albertsons, Publix, Wegmans, Whole Foods, Trader Joe's, Aldi, Lidl, H-E-B, HEB, Meijer, Food Lion, Stop and Shop, ShopRite, Hy-Vee, WinCo, Ralphs, Vons, Fred Meyer, Harris Teeter, Giant Eagle, Winn-Dixie, Hannaford, H Mart, QFC",
      "Costco, Sam's Club",
      "Tesco, Sainsbury's, Asda, Morrisons, Waitrose, Co-op, Loblaws, Sobeys, Woolworths, Coles",
    ],
  },
  {
    categories: ['grocery', 'pharmacy'],
    emoji: '🛒',
    entries: ['Walmart, Target'],
  },
  // Pharmacies
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'pharmacy, drugstore, drug store, chemist',
      'CVS, Walgreens, Rite Aid, Duane Reade, Superdrug, Boots the Chemist, Boots pharmacy, Shoppers Drug Mart, Chemist Warehouse',
    ],
  },
  // Hardware stores
  {
    categories: ['hardware'],
    emoji: '🛠️',
    entries: [
      'hardware store, hardware, DIY store, DIY, home improvement, home center, ironmonger, lumber yard, lumberyard, garden center, garden centre, builders merchant, paint store',
      "Home Depot, Lowe's, Menards, Ace Hardware, True Value, Harbor Freight, Tractor Supply, B&Q, Wickes, Screwfix, Toolstation, Homebase, Bunnings, Canadian Tire, Rona",
    ],
  },
  // Banking
  {
    categories: ['bank'],
    emoji: '🏦',
    entries: [
      'bank, banking, banker, teller, credit union, building society',
      'Chase, Wells Fargo, Bank of America, Citibank, Capital One, PNC, Truist, Barclays, HSBC, Lloyds, NatWest, Santander, Halifax, RBC, Scotiabank',
      'deposit, deposit cash, deposit money, deposit slips, direct deposit, pay in',
      '💵 withdraw, withdrawal, withdraw cash, cash advance, cash out',
      '💵 money, dollars, banknotes, small bills, dollar bills, petty cash, twenties',
      'checks, cheques, paycheck, paycheque, cash check, cash cheque, order checks, checkbook, chequebook, check book, cheque book',
      "cashier's check, certified check, bank draft, banker's draft, traveler's checks, voided check, stop payment",
      'coins, coin rolls, roll of quarters, coin wrappers, loose change, pennies, dimes',
      '💳 debit card, credit card, bank card, ATM card, card PIN, PIN number',
      'bank account, checking account, savings account, current account, joint account, business account, open account, close account, savings, passbook',
      'bank statement, account statement, account balance, routing number, overdraft',
      'wire transfer, bank transfer, wire money, transfer money, transfer funds, funds, standing order, direct debit, remittance',
      'loan, mortgage, refinance, remortgage, line of credit, HELOC, mortgage payment, loan payment',
      'savings bonds, certificate of deposit, IRA, Roth IRA, ISA',
      'safe deposit box, safety deposit box',
      'notary, notarize, notarized, signature guarantee',
    ],
  },
  {
    categories: ['bank', 'post_office'],
    entries: [
      '💱 foreign currency, currency, currency exchange, exchange money, travel money, euros, pesos, yen',
      '💵 money order, Western Union, MoneyGram',
    ],
  },
  // Postal services
  {
    categories: ['post_office'],
    emoji: '📮',
    entries: [
      'post office, USPS, Royal Mail, Canada Post, Australia Post, Parcelforce, postal',
      'UPS, UPS Store, FedEx, DHL, Evri, DPD, courier',
      'mail, mailing, airmail, snail mail',
      '✉️ letters, mail letter, post letter, send letter, postcards',
      '📦 package, care package, ship package, send package, post parcel, shipment, shipping',
      '✉️ postage, postage stamps, forever stamps, book of stamps, first class stamps, second class stamps',
      'certified mail, registered mail, priority mail, express mail, media mail, recorded delivery, special delivery, signed for, return receipt, proof of postage',
      'PO box, post office box, post box, postbox',
      'hold mail, mail hold, mail forwarding, forward mail, mail redirection, change of address, redelivery, missed delivery',
      '📦 Amazon return, return package, return parcel, return label, eBay',
      'postal order, customs form',
      'passport, passport application, passport renewal, renew passport',
      'absentee ballot, ballot, postal vote',
    ],
  },
  // Mailing supplies
  {
    categories: ['post_office'],
    emoji: '📦',
    entries: [
      'shipping box, mailing box, flat rate box, postal box, shipping supplies',
      'mailers, bubble mailers, padded envelopes, Jiffy bags, mailing bags, mailing tube, poster tube',
      'shipping labels, address labels, mailing labels',
    ],
  },
  {
    categories: ['post_office', 'hardware'],
    emoji: '📦',
    entries: [
      'packing tape, parcel tape, shipping tape, packaging tape',
      'bubble wrap, packing peanuts, packing paper, kraft paper',
      'cardboard boxes',
    ],
  },
];
