import type { Department } from '../../domain/department';

/** Store names, and bank and post office errands. */
export const ERRANDS: Department[] = [
  // Grocery stores
  {
    categories: ['grocery'],
    emoji: '🛒',
    entries: [
      'grocery store, supermarket, grocer, food shopping, grocery shopping, food shop, market, farmers market, greengrocer, butcher, bakery, fishmonger, liquor store, off licence, convenience store, corner shop',
      "Kroger, Safeway, Albertsons, Publix, Wegmans, Whole Foods, Trader Joe's, Aldi, Lidl, H-E-B, Meijer, Food Lion, Stop and Shop, ShopRite, Hy-Vee, WinCo, Ralphs, Vons, Fred Meyer, Harris Teeter, Giant Eagle, Winn-Dixie, Hannaford, H Mart, QFC",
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
      'pharmacy, drugstore, chemist',
      'CVS, Walgreens, Rite Aid, Duane Reade, Superdrug, Boots the Chemist, Boots pharmacy, Shoppers Drug Mart, Chemist Warehouse',
    ],
  },
  // Hardware stores
  {
    categories: ['hardware'],
    emoji: '🛠️',
    entries: [
      'hardware store, hardware, DIY store, DIY, home improvement, home center, ironmonger, lumber yard, garden center, garden centre, builders merchant, paint store',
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
      'checks, cheques, paycheck, paycheque, cash check, cash cheque, order checks, checkbook, chequebook',
      "cashier's check, certified check, bank draft, banker's draft, traveler's checks, voided check, stop payment",
      'coins, coin rolls, roll of quarters, coin wrappers, loose change, pennies, dimes',
      '💳 debit card, credit card, bank card, ATM card, card PIN, PIN number',
      'bank account, checking account, savings account, current account, joint account, business account, open account, close account, savings, passbook',
      'bank statement, account statement, account balance, routing number, overdraft',
      'wire transfer, bank transfer, wire money, transfer money, transfer funds, funds, standing order, direct debit, remittance',
      'loan, mortgage, refinance, remortgage, line of credit, HELOC, mortgage payment, loan payment',
      'savings bonds, certificate of deposit, IRA, Roth IRA',
      'safe deposit box, safety deposit box',
      'notary, notarize, notarized, signature guarantee',
      'bank deposit, night deposit, check deposit, refund check, rebate check, insurance check, tax refund, endorse check, money market, retirement account, 401k, HSA, college fund, trust account, bank balance, bank branch, bank manager, bank appointment, bank form, bank letter, bank fees, bank details, online banking, ATM fee, account number, sort code, IBAN, SWIFT code, beneficiary, signature card, escrow, pre-approval, home equity, interest rate, credit limit, balance transfer, credit card bill, credit card payment, card payment, car payment, rent money, lunch money, spending money, birthday money, tip money, laundry money, laundry quarters, exact change, small change, get change, make change, cash float, coin jar, nickels, fivers, tenners, 20 dollar bills, paying-in book, check register, giro, Zelle, payee, loan application, loan papers, mortgage application, mortgage papers, financial advisor',
      'TD Bank, US Bank, Regions Bank, Fifth Third, KeyBank, Citi, BofA, USAA, Navy Federal, Schwab, TSB, RBS, BMO, CIBC, ANZ, Westpac',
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
      'PO box, post office box, post box',
      'hold mail, mail hold, mail forwarding, forward mail, mail redirection, change of address, redelivery, missed delivery',
      '📦 Amazon return, return package, return parcel, return label, eBay',
      'postal order, customs form',
      'passport, passport application, passport renewal, renew passport',
      'absentee ballot, ballot, postal vote',
      'mail card, send card, send parcel, send mail, send gift, send back, ship box, mail bills, mail check, mail rent, mail taxes, mail invitations, mail return, outgoing mail, first class mail, flat rate, ground advantage, general delivery, poste restante, signature confirmation, delivery confirmation, tracking number, package pickup, parcel locker, parcel collection, sorting office, delivery office, mail carrier, postman, mailman, postmaster, postmark, franking, aerogramme, stamp book, stamp booklet, stamp sheet, roll of stamps, coil of stamps, SASE, mailbox key, PO box key, forwarding address, address change, stop mail, vacation hold, online return, returns, RMA, Stamps.com, Purolator, InPost, Yodel',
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
