type CategoryHint = {
  /** Words to look for in the user's category names, from specific to general. */
  categoryWords: string;
  /** Words in a message that suggest the category. */
  messageWords: string;
};

export const CATEGORY_HINTS: CategoryHint[] = [
  {
    categoryWords: 'food meals dining eating restaurants',
    messageWords: `food lunch dinner breakfast brunch supper meal snack sandwich salad pizza burger
      sushi kebab taco burrito noodles ramen curry bagel chocolate gelato`,
  },
  {
    categoryWords: 'dining eating restaurants food',
    messageWords: 'restaurant takeaway takeout eating dining mcdonalds kfc deliveroo doordash',
  },
  {
    categoryWords: 'groceries supermarket food',
    messageWords: `groceries supermarket milk bread eggs fruit vegetables veggies meat cheese bakery
      butcher aldi lidl tesco costco walmart`,
  },
  {
    categoryWords: 'cafes coffee dining food',
    messageWords: 'coffee cafe latte cappuccino espresso tea croissant smoothie starbucks',
  },
  { categoryWords: 'rent mortgage housing home', messageWords: 'rent mortgage landlord' },
  {
    categoryWords: 'utilities bills home',
    messageWords:
      'electricity electric heating energy internet broadband wifi phone utilities bill',
  },
  {
    categoryWords: 'household home',
    messageWords: 'furniture ikea detergent cleaner plumber electrician lamp sofa laundry',
  },
  {
    categoryWords: 'subscriptions streaming entertainment leisure',
    messageWords: 'subscription netflix spotify icloud disney youtube patreon',
  },
  {
    categoryWords: 'going entertainment leisure fun',
    messageWords:
      'cinema movie concert theatre theater museum bar pub beer drinks cocktail wine bowling game entertainment',
  },
  {
    categoryWords: 'public transit transport transportation',
    messageWords: 'bus train tram metro subway tube ferry fare',
  },
  {
    categoryWords: 'taxi transport transportation',
    messageWords: 'taxi cab uber lyft bolt scooter bike',
  },
  {
    categoryWords: 'fuel car transport transportation',
    messageWords: 'fuel petrol gas gasoline diesel parking toll tyres tires mechanic',
  },
  {
    categoryWords: 'pharmacy medical health',
    messageWords: 'pharmacy chemist medicine meds pills prescription vitamins painkillers',
  },
  { categoryWords: 'fitness gym sport health', messageWords: 'gym yoga pilates swimming climbing' },
  {
    categoryWords: 'medical health',
    messageWords: 'doctor dentist hospital physio therapy optician',
  },
  {
    categoryWords: 'clothes clothing shopping',
    messageWords: 'clothes shoes sneakers trainers boots shirt jeans jacket coat dress socks',
  },
  { categoryWords: 'gifts shopping', messageWords: 'gift present flowers' },
  { categoryWords: 'shopping', messageWords: 'amazon book headphones charger electronics toy' },
  {
    categoryWords: 'travel holiday vacation',
    messageWords: 'flight hotel hostel airbnb holiday vacation trip',
  },
  {
    categoryWords: 'salary wages paycheck',
    messageWords: 'salary wages paycheck paycheque payday payroll bonus',
  },
  { categoryWords: 'freelance business', messageWords: 'freelance client invoice consulting' },
  { categoryWords: 'dividends interest', messageWords: 'dividend' },
];
