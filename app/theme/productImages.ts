import type { ImageSourcePropType } from 'react-native';
import beach from '@lobehub/fluent-emoji-3d/assets/1f3d6-fe0f.webp';
import house from '@lobehub/fluent-emoji-3d/assets/1f3e0.webp';
import store from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import lightBulb from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import water from '@lobehub/fluent-emoji-3d/assets/1f4a7.webp';
import laptop from '@lobehub/fluent-emoji-3d/assets/1f4bb.webp';
import briefcase from '@lobehub/fluent-emoji-3d/assets/1f4bc.webp';
import notebook from '@lobehub/fluent-emoji-3d/assets/1f4d3.webp';
import books from '@lobehub/fluent-emoji-3d/assets/1f4da.webp';
import packageImage from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import printer from '@lobehub/fluent-emoji-3d/assets/1f5a8-fe0f.webp';
import wastebasket from '@lobehub/fluent-emoji-3d/assets/1f5d1-fe0f.webp';
import toilet from '@lobehub/fluent-emoji-3d/assets/1f6bd.webp';
import shower from '@lobehub/fluent-emoji-3d/assets/1f6bf.webp';
import bathtub from '@lobehub/fluent-emoji-3d/assets/1f6c1.webp';
import couch from '@lobehub/fluent-emoji-3d/assets/1f6cb-fe0f.webp';
import shoppingBags from '@lobehub/fluent-emoji-3d/assets/1f6cd-fe0f.webp';
import bed from '@lobehub/fluent-emoji-3d/assets/1f6cf-fe0f.webp';
import cart from '@lobehub/fluent-emoji-3d/assets/1f6d2.webp';
import oyster from '@lobehub/fluent-emoji-3d/assets/1f9aa.webp';
import bone from '@lobehub/fluent-emoji-3d/assets/1f9b4.webp';
import tooth from '@lobehub/fluent-emoji-3d/assets/1f9b7.webp';
import cheese from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import cupcake from '@lobehub/fluent-emoji-3d/assets/1f9c1.webp';
import salt from '@lobehub/fluent-emoji-3d/assets/1f9c2.webp';
import juiceBox from '@lobehub/fluent-emoji-3d/assets/1f9c3.webp';
import garlic from '@lobehub/fluent-emoji-3d/assets/1f9c4.webp';
import onion from '@lobehub/fluent-emoji-3d/assets/1f9c5.webp';
import falafel from '@lobehub/fluent-emoji-3d/assets/1f9c6.webp';
import waffle from '@lobehub/fluent-emoji-3d/assets/1f9c7.webp';
import butter from '@lobehub/fluent-emoji-3d/assets/1f9c8.webp';
import mate from '@lobehub/fluent-emoji-3d/assets/1f9c9.webp';
import ice from '@lobehub/fluent-emoji-3d/assets/1f9ca.webp';
import bubbleTea from '@lobehub/fluent-emoji-3d/assets/1f9cb.webp';
import gloves from '@lobehub/fluent-emoji-3d/assets/1f9e4.webp';
import socks from '@lobehub/fluent-emoji-3d/assets/1f9e6.webp';
import luggage from '@lobehub/fluent-emoji-3d/assets/1f9f3.webp';
import lotion from '@lobehub/fluent-emoji-3d/assets/1f9f4.webp';
import thread from '@lobehub/fluent-emoji-3d/assets/1f9f5.webp';
import safetyPin from '@lobehub/fluent-emoji-3d/assets/1f9f7.webp';
import teddyBear from '@lobehub/fluent-emoji-3d/assets/1f9f8.webp';
import broom from '@lobehub/fluent-emoji-3d/assets/1f9f9.webp';
import basket from '@lobehub/fluent-emoji-3d/assets/1f9fa.webp';
import paperRoll from '@lobehub/fluent-emoji-3d/assets/1f9fb.webp';
import soap from '@lobehub/fluent-emoji-3d/assets/1f9fc.webp';
import sponge from '@lobehub/fluent-emoji-3d/assets/1f9fd.webp';
import hotDog from '@lobehub/fluent-emoji-3d/assets/1f32d.webp';
import taco from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import burrito from '@lobehub/fluent-emoji-3d/assets/1f32f.webp';
import corn from '@lobehub/fluent-emoji-3d/assets/1f33d.webp';
import grain from '@lobehub/fluent-emoji-3d/assets/1f33e.webp';
import herb from '@lobehub/fluent-emoji-3d/assets/1f33f.webp';
import orange from '@lobehub/fluent-emoji-3d/assets/1f34a.webp';
import lemon from '@lobehub/fluent-emoji-3d/assets/1f34b.webp';
import banana from '@lobehub/fluent-emoji-3d/assets/1f34c.webp';
import pineapple from '@lobehub/fluent-emoji-3d/assets/1f34d.webp';
import apple from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import greenApple from '@lobehub/fluent-emoji-3d/assets/1f34f.webp';
import rice from '@lobehub/fluent-emoji-3d/assets/1f35a.webp';
import curry from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import noodles from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import spaghetti from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import bread from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import fries from '@lobehub/fluent-emoji-3d/assets/1f35f.webp';
import cookie from '@lobehub/fluent-emoji-3d/assets/1f36a.webp';
import chocolate from '@lobehub/fluent-emoji-3d/assets/1f36b.webp';
import candy from '@lobehub/fluent-emoji-3d/assets/1f36c.webp';
import lollipop from '@lobehub/fluent-emoji-3d/assets/1f36d.webp';
import custard from '@lobehub/fluent-emoji-3d/assets/1f36e.webp';
import honey from '@lobehub/fluent-emoji-3d/assets/1f36f.webp';
import beer from '@lobehub/fluent-emoji-3d/assets/1f37a.webp';
import babyBottle from '@lobehub/fluent-emoji-3d/assets/1f37c.webp';
import plate from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import champagne from '@lobehub/fluent-emoji-3d/assets/1f37e.webp';
import popcorn from '@lobehub/fluent-emoji-3d/assets/1f37f.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import pawPrints from '@lobehub/fluent-emoji-3d/assets/1f43e.webp';
import sneaker from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import pill from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import battery from '@lobehub/fluent-emoji-3d/assets/1f50b.webp';
import plug from '@lobehub/fluent-emoji-3d/assets/1f50c.webp';
import knife from '@lobehub/fluent-emoji-3d/assets/1f52a.webp';
import candle from '@lobehub/fluent-emoji-3d/assets/1f56f-fe0f.webp';
import pen from '@lobehub/fluent-emoji-3d/assets/1f58a-fe0f.webp';
import paintbrush from '@lobehub/fluent-emoji-3d/assets/1f58c-fe0f.webp';
import egg from '@lobehub/fluent-emoji-3d/assets/1f95a.webp';
import milk from '@lobehub/fluent-emoji-3d/assets/1f95b.webp';
import peanuts from '@lobehub/fluent-emoji-3d/assets/1f95c.webp';
import kiwi from '@lobehub/fluent-emoji-3d/assets/1f95d.webp';
import pancakes from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import dumpling from '@lobehub/fluent-emoji-3d/assets/1f95f.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import cannedFood from '@lobehub/fluent-emoji-3d/assets/1f96b.webp';
import leafyGreen from '@lobehub/fluent-emoji-3d/assets/1f96c.webp';
import mango from '@lobehub/fluent-emoji-3d/assets/1f96d.webp';
import moonCake from '@lobehub/fluent-emoji-3d/assets/1f96e.webp';
import bagel from '@lobehub/fluent-emoji-3d/assets/1f96f.webp';
import lobster from '@lobehub/fluent-emoji-3d/assets/1f99e.webp';
import mosquito from '@lobehub/fluent-emoji-3d/assets/1f99f.webp';
import thermometer from '@lobehub/fluent-emoji-3d/assets/1f321-fe0f.webp';
import chestnut from '@lobehub/fluent-emoji-3d/assets/1f330.webp';
import seedling from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import hotPepper from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import blossom from '@lobehub/fluent-emoji-3d/assets/1f338.webp';
import mushroom from '@lobehub/fluent-emoji-3d/assets/1f344.webp';
import tomato from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import eggplant from '@lobehub/fluent-emoji-3d/assets/1f346.webp';
import grapes from '@lobehub/fluent-emoji-3d/assets/1f347.webp';
import melon from '@lobehub/fluent-emoji-3d/assets/1f348.webp';
import watermelon from '@lobehub/fluent-emoji-3d/assets/1f349.webp';
import pear from '@lobehub/fluent-emoji-3d/assets/1f350.webp';
import peach from '@lobehub/fluent-emoji-3d/assets/1f351.webp';
import cherries from '@lobehub/fluent-emoji-3d/assets/1f352.webp';
import strawberry from '@lobehub/fluent-emoji-3d/assets/1f353.webp';
import hamburger from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import meatOnBone from '@lobehub/fluent-emoji-3d/assets/1f356.webp';
import poultry from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import riceCracker from '@lobehub/fluent-emoji-3d/assets/1f358.webp';
import riceBall from '@lobehub/fluent-emoji-3d/assets/1f359.webp';
import sweetPotato from '@lobehub/fluent-emoji-3d/assets/1f360.webp';
import dango from '@lobehub/fluent-emoji-3d/assets/1f361.webp';
import oden from '@lobehub/fluent-emoji-3d/assets/1f362.webp';
import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import friedShrimp from '@lobehub/fluent-emoji-3d/assets/1f364.webp';
import fishCake from '@lobehub/fluent-emoji-3d/assets/1f365.webp';
import softIceCream from '@lobehub/fluent-emoji-3d/assets/1f366.webp';
import shavedIce from '@lobehub/fluent-emoji-3d/assets/1f367.webp';
import iceCream from '@lobehub/fluent-emoji-3d/assets/1f368.webp';
import doughnut from '@lobehub/fluent-emoji-3d/assets/1f369.webp';
import cake from '@lobehub/fluent-emoji-3d/assets/1f370.webp';
import bento from '@lobehub/fluent-emoji-3d/assets/1f371.webp';
import stew from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import fryingPan from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import cutlery from '@lobehub/fluent-emoji-3d/assets/1f374.webp';
import tea from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import sake from '@lobehub/fluent-emoji-3d/assets/1f376.webp';
import wine from '@lobehub/fluent-emoji-3d/assets/1f377.webp';
import cocktail from '@lobehub/fluent-emoji-3d/assets/1f378.webp';
import tropicalDrink from '@lobehub/fluent-emoji-3d/assets/1f379.webp';
import gift from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import birthdayCake from '@lobehub/fluent-emoji-3d/assets/1f382.webp';
import pumpkin from '@lobehub/fluent-emoji-3d/assets/1f383.webp';
import christmasTree from '@lobehub/fluent-emoji-3d/assets/1f384.webp';
import balloon from '@lobehub/fluent-emoji-3d/assets/1f388.webp';
import partyPopper from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import backpack from '@lobehub/fluent-emoji-3d/assets/1f392.webp';
import octopus from '@lobehub/fluent-emoji-3d/assets/1f419.webp';
import tropicalFish from '@lobehub/fluent-emoji-3d/assets/1f420.webp';
import bird from '@lobehub/fluent-emoji-3d/assets/1f426.webp';
import rabbit from '@lobehub/fluent-emoji-3d/assets/1f430.webp';
import cat from '@lobehub/fluent-emoji-3d/assets/1f431.webp';
import dog from '@lobehub/fluent-emoji-3d/assets/1f436.webp';
import glasses from '@lobehub/fluent-emoji-3d/assets/1f453.webp';
import tShirt from '@lobehub/fluent-emoji-3d/assets/1f455.webp';
import baby from '@lobehub/fluent-emoji-3d/assets/1f476.webp';
import lipstick from '@lobehub/fluent-emoji-3d/assets/1f484.webp';
import nailPolish from '@lobehub/fluent-emoji-3d/assets/1f485.webp';
import bouquet from '@lobehub/fluent-emoji-3d/assets/1f490.webp';
import fire from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import hammer from '@lobehub/fluent-emoji-3d/assets/1f528.webp';
import faceMask from '@lobehub/fluent-emoji-3d/assets/1f637.webp';
import car from '@lobehub/fluent-emoji-3d/assets/1f697.webp';
import tissue from '@lobehub/fluent-emoji-3d/assets/1f927.webp';
import whisky from '@lobehub/fluent-emoji-3d/assets/1f943.webp';
import croissant from '@lobehub/fluent-emoji-3d/assets/1f950.webp';
import avocado from '@lobehub/fluent-emoji-3d/assets/1f951.webp';
import cucumber from '@lobehub/fluent-emoji-3d/assets/1f952.webp';
import bacon from '@lobehub/fluent-emoji-3d/assets/1f953.webp';
import potato from '@lobehub/fluent-emoji-3d/assets/1f954.webp';
import carrot from '@lobehub/fluent-emoji-3d/assets/1f955.webp';
import baguette from '@lobehub/fluent-emoji-3d/assets/1f956.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import paella from '@lobehub/fluent-emoji-3d/assets/1f958.webp';
import takeoutBox from '@lobehub/fluent-emoji-3d/assets/1f961.webp';
import chopsticks from '@lobehub/fluent-emoji-3d/assets/1f962.webp';
import bowl from '@lobehub/fluent-emoji-3d/assets/1f963.webp';
import softDrink from '@lobehub/fluent-emoji-3d/assets/1f964.webp';
import coconut from '@lobehub/fluent-emoji-3d/assets/1f965.webp';
import broccoli from '@lobehub/fluent-emoji-3d/assets/1f966.webp';
import pie from '@lobehub/fluent-emoji-3d/assets/1f967.webp';
import pretzel from '@lobehub/fluent-emoji-3d/assets/1f968.webp';
import meat from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import crab from '@lobehub/fluent-emoji-3d/assets/1f980.webp';
import turkey from '@lobehub/fluent-emoji-3d/assets/1f983.webp';
import shrimp from '@lobehub/fluent-emoji-3d/assets/1f990.webp';
import squid from '@lobehub/fluent-emoji-3d/assets/1f991.webp';
import screwdriver from '@lobehub/fluent-emoji-3d/assets/1fa9b.webp';
import bandage from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import razor from '@lobehub/fluent-emoji-3d/assets/1fa92.webp';
import plunger from '@lobehub/fluent-emoji-3d/assets/1faa0.webp';
import bucket from '@lobehub/fluent-emoji-3d/assets/1faa3.webp';
import toothbrush from '@lobehub/fluent-emoji-3d/assets/1faa5.webp';
import comb from '@lobehub/fluent-emoji-3d/assets/1faae.webp';
import pottedPlant from '@lobehub/fluent-emoji-3d/assets/1fab4.webp';
import blueberries from '@lobehub/fluent-emoji-3d/assets/1fad0.webp';
import bellPepper from '@lobehub/fluent-emoji-3d/assets/1fad1.webp';
import olive from '@lobehub/fluent-emoji-3d/assets/1fad2.webp';
import flatbread from '@lobehub/fluent-emoji-3d/assets/1fad3.webp';
import teapot from '@lobehub/fluent-emoji-3d/assets/1fad6.webp';
import pouringLiquid from '@lobehub/fluent-emoji-3d/assets/1fad7.webp';
import beans from '@lobehub/fluent-emoji-3d/assets/1fad8.webp';
import jar from '@lobehub/fluent-emoji-3d/assets/1fad9.webp';
import ginger from '@lobehub/fluent-emoji-3d/assets/1fada.webp';
import peaPod from '@lobehub/fluent-emoji-3d/assets/1fadb.webp';
import bubbles from '@lobehub/fluent-emoji-3d/assets/1fae7.webp';
import star from '@lobehub/fluent-emoji-3d/assets/2b50.webp';
import soccerBall from '@lobehub/fluent-emoji-3d/assets/26bd.webp';
import tent from '@lobehub/fluent-emoji-3d/assets/26fa.webp';
import pencil from '@lobehub/fluent-emoji-3d/assets/270f-fe0f.webp';
import sun from '@lobehub/fluent-emoji-3d/assets/2600-fe0f.webp';
import cloud from '@lobehub/fluent-emoji-3d/assets/2601-fe0f.webp';
import umbrella from '@lobehub/fluent-emoji-3d/assets/2602-fe0f.webp';
import coffee from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import scissors from '@lobehub/fluent-emoji-3d/assets/2702-fe0f.webp';
import airplane from '@lobehub/fluent-emoji-3d/assets/2708-fe0f.webp';
import envelope from '@lobehub/fluent-emoji-3d/assets/2709-fe0f.webp';
import snowflake from '@lobehub/fluent-emoji-3d/assets/2744-fe0f.webp';
import heart from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';

/** Keys are stored in user data as `imageId`. Key order is the picker's order. */
export const PRODUCT_IMAGES: Record<string, ImageSourcePropType> = {
  cart,
  basket,
  shoppingBags,
  package: packageImage,
  store,
  house,
  apple,
  greenApple,
  pear,
  orange,
  lemon,
  banana,
  watermelon,
  melon,
  grapes,
  strawberry,
  blueberries,
  cherries,
  peach,
  mango,
  pineapple,
  coconut,
  kiwi,
  tomato,
  avocado,
  olive,
  eggplant,
  potato,
  sweetPotato,
  carrot,
  corn,
  hotPepper,
  bellPepper,
  cucumber,
  leafyGreen,
  broccoli,
  garlic,
  onion,
  ginger,
  peaPod,
  mushroom,
  pumpkin,
  herb,
  seedling,
  salad,
  bread,
  baguette,
  croissant,
  flatbread,
  pretzel,
  bagel,
  pancakes,
  waffle,
  doughnut,
  cake,
  cupcake,
  pie,
  moonCake,
  milk,
  egg,
  cheese,
  butter,
  bowl,
  custard,
  meat,
  poultry,
  meatOnBone,
  bacon,
  hotDog,
  hamburger,
  turkey,
  fish,
  shrimp,
  crab,
  lobster,
  squid,
  octopus,
  oyster,
  friedShrimp,
  fishCake,
  cannedFood,
  jar,
  salt,
  honey,
  pouringLiquid,
  grain,
  beans,
  rice,
  spaghetti,
  noodles,
  stew,
  curry,
  paella,
  pizza,
  fries,
  sandwich,
  taco,
  burrito,
  falafel,
  dumpling,
  sushi,
  riceBall,
  bento,
  oden,
  takeoutBox,
  chocolate,
  cookie,
  candy,
  lollipop,
  popcorn,
  peanuts,
  chestnut,
  riceCracker,
  dango,
  iceCream,
  softIceCream,
  shavedIce,
  ice,
  snowflake,
  water,
  juiceBox,
  softDrink,
  coffee,
  tea,
  teapot,
  mate,
  bubbleTea,
  beer,
  wine,
  champagne,
  whisky,
  cocktail,
  tropicalDrink,
  sake,
  sponge,
  broom,
  bucket,
  bubbles,
  paperRoll,
  toilet,
  plunger,
  wastebasket,
  gloves,
  plate,
  cutlery,
  knife,
  fryingPan,
  chopsticks,
  candle,
  fire,
  lightBulb,
  battery,
  plug,
  mosquito,
  hammer,
  screwdriver,
  paintbrush,
  scissors,
  thread,
  pen,
  pencil,
  notebook,
  envelope,
  printer,
  couch,
  bed,
  pottedPlant,
  bouquet,
  blossom,
  lotion,
  soap,
  toothbrush,
  tooth,
  razor,
  shower,
  bathtub,
  comb,
  lipstick,
  nailPolish,
  sun,
  cloud,
  glasses,
  pill,
  bandage,
  thermometer,
  faceMask,
  tissue,
  babyBottle,
  baby,
  safetyPin,
  teddyBear,
  pawPrints,
  dog,
  cat,
  bone,
  bird,
  rabbit,
  tropicalFish,
  tShirt,
  socks,
  sneaker,
  umbrella,
  backpack,
  books,
  laptop,
  briefcase,
  car,
  soccerBall,
  birthdayCake,
  partyPopper,
  balloon,
  gift,
  christmasTree,
  heart,
  star,
  tent,
  beach,
  airplane,
  luggage,
};
