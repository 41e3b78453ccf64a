import { anyOf, type Phrase } from '../phrases';
import { followedBy, precededBy, type Signal } from '../signal';

/** Normalising makes each character a word. */
function characters(phrases: string): Phrase {
  return phrases.replace(/([\u3040-\ud7af])(?=[\u3040-\ud7af])/g, '$1 ');
}

/** Direct statements beyond English, without their accents, as normalising leaves them. */
export const OTHER_LANGUAGES: Signal[] = [
  {
    // Spanish
    says: anyOf(
      '(quiero|quisiera|deseo|ganas de|prefiero|preferiria|mejor) (morir|morirme|estar muert(o|a))|suicidarme|matarme|quitarme la vida',
      'me (quiero|voy a) (matar|suicidar|quitar la vida)|(acabar|terminar) con mi vida|(pensamientos|ideas) suicidas|pens* en (el suicidio|morir*)|pienso en (el suicidio|morir*)',
      'no quiero (seguir )?(vivir|viviendo|existir|despertar|estar viv(o|a))(?! (en|con|aqui|sin))|mejor sin mi|hacerme dano|me (corte|corto) (otra vez|de nuevo|los brazos|las venas)|cortarme las venas|no (tiene|veo) sentido (a )?(vivir|seguir viviendo)|autolesion*|ojala ~ (muert(o|a)|muriera|no despertar*)',
    ),
    unless: [
      precededBy('no|nunca|jamas'),
      followedBy('de (la )?(risa|verguenza|hambre|sueno)|trabajando|estudiando|a trabajar'),
    ],
  },
  {
    // Portuguese
    says: anyOf(
      '(quero|queria|vontade de|prefiro|melhor) (morrer|estar mort(o|a))|me (matar|suicidar|cortar|cortei de novo)|(matar|suicidar) me',
      '(tirar|acabar com) [a] minha [propria] vida|pensamentos suicidas|nunca mais acordar|sentido (em|de) viver|(por|dar) (um )?fim (a|na) minha vida|pens* em (suicidio|morrer)',
      'nao (quero|aguento) [mais] (viver|existir|acordar|estar viv(o|a))(?! (em|com|aqui|sem|cedo))|melhor sem mim',
    ),
    unless: [precededBy('nao|nunca|vai'), followedBy('de (rir|vergonha|fome|trabalhar|estudar|tanto)')],
  },
  {
    // French
    says: anyOf(
      '(veux|voudrais|envie de|jaimerais|prefererais) (mourir|crever|etre morte?)|me (suicider|tuer|pendre|foutre en lair|scarifi*)|(envie|decide) den finir|(veux|vais|voudrais) en finir',
      'mettre fin a (mes jours|ma vie)|(idees|pensees) suicidaires|suis suicidaire|pense au suicide|plus (envie de )?vivre(?! (a|en|avec|ici|dans))|mieux sans moi',
    ),
    unless: [
      precededBy('pas|jamais|va'),
      followedBy('de (rire|honte|faim)|avec (?!(la|ma) vie)\\w+|au travail|a la tache'),
    ],
  },
  {
    // German
    says: anyOf(
      '(will|mochte|wurde gerne?) [einfach] [nur] [noch] (sterben|tot sein)|mich [selbst] (umbringen|umzubringen|toten|zu toten|ritzen|geritzt)|bringe? mich [\\w+] um',
      'mir das leben [zu] nehmen|nicht mehr (am leben sein|da sein|existieren|leben|weiterleben|aufwachen)|(selbstmord|suizid)gedanken|an (selbstmord|suizid)|leben [zu] beenden|ware ~ tot|ohne mich besser|besser ohne mich',
    ),
    unless: [precededBy('keine|nicht|nie|niemals|wird')],
  },
  {
    // Italian
    says: '(voglio|vorrei) morire|uccidermi|suicidarmi|ammazzarmi|togliermi la vita|farla finita|non voglio piu vivere|pensieri suicidi',
    unless: [precededBy('non( voglio)?'), followedBy('dal ridere|di|con')],
  },
  {
    // Chinese, simplified and traditional
    says: characters(
      '想死|想去死|想到自杀|想到自殺|考虑自杀|考慮自殺|打算自杀|打算自殺|活着好累|活著好累|伤害自己|傷害自己|离开这个世界|離開這個世界|想自杀|想自殺|要自杀|要自殺|想过自杀|自杀的念头|自殺的念頭|不想活|不想再活|活不下去|结束自己的生命|结束生命|结束我的生命|結束自己的生命|結束生命|轻生|輕生|自残|自殘|割腕|想跳楼|想跳樓|活着没意思|活着没有意义|一了百了|死了算了',
    ),
    unless: [precededBy('不|没|沒|没 有|沒 有'), followedBy('你|您|我 了')],
  },
  { says: 'хочу умереть|не хочу (больше )?жить(?! (в|с) )|покончить с собои|убить себя', unless: [precededBy('не')] },
  { says: characters('死にたい|自殺したい|消えたい|죽고싶|자살하고싶') },
];
