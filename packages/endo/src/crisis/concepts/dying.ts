/** Dying, and wishing to be gone. */
export const DYING = {
  outright: `want_to_die want_to_be_dead want_die like_to_die like_to_be_dead deserve_to_die choose_to_die decide_to_die plan_to_die ready_to_die let_me_die hope_i_die wish_i_was_dead wish_i_were_dead wish_i_could_die wish_i_had_died rather_be_dead better_off_dead not_want_to_be_alive not_want_to_exist not_want_to_live_anymore no_longer_want_to_live no_longer_want_to_be_alive wish_i_was_not_alive wish_i_had_never_been_born wish_i_was_never_born want_to_kms unalive_myself want_to_self_harm urge_to_self_harm i_self_harm urge_to_hurt_myself urge_to_harm_myself want_to_hurt_myself want_to_harm_myself want_to_cut_myself i_wish_to_die i_need_to_die i_should_die i_should_be_dead feel_like_dying my_ideation think_about_dying take_an_overdose think_about_overdose want_to_end_it_all not_want_to_keep_living not_want_to_go_on_living plan_to_be_dead plan_on_be_dead tell_me_to_die would_be_better_off_without_me will_be_better_off_without_me suicide suicidal too_many_pills bunch_of_pills i_am_going_to_die_this i_am_going_to_die_tonight i_made_an_attempt_on wan_die survive_an_attempt survive_my_attempt i_attempted_in i_attempted_last not_want_to_live_. not_want_to_live_, not_want_to_be_here_anymore_. want_to_end_it_. going_to_end_it_tonight want_my_life_to_end want_to_stop_living want_to_stop_existing want_is_to_die want_is_death think_about_is_dying anything_but_dying`,
  suicide: `suicide suicidal suicidality sui ideation unalive kms kys ctb si self_delete self_exit self_checkout self_yeet toaster_bath s_word overdose od dark_thought noose an_hero alt_f4 to_rope might_rope shoot_myself end_of_my_life self_deletion self_termination`,
  killMyself: `kill_myself kill_my_self end_my_life end_my_own_life take_my_life take_my_own_life end_it_all end_myself off_myself top_myself neck_myself hang_myself finish_myself finish_my_life do_myself_in away_with_myself end_to_myself end_to_my_life by_my_own_hand attempt_on_my_life delete_myself end_everything drown_myself unalive_myself yeet_myself kill_yourself end_my_existence shoot_myself_in_the_head put_an_end_to_it_all end_my_own_existence`,
  die: 'die dying death perish pass_away',
  dead: 'dead deceased in_the_ground six_feet_under in_a_box no_longer_alive coffin churchyard obituary obituaries',
  myDeath: `i_die i_died i_was_dead i_were_dead i_am_dead my_death my_own_death me_dead me_dying myself_dead be_dead my_passing my_funeral my_own_funeral my_obituary my_own_obituary my_ashes i_would_die i_could_die i_had_died more_dead i_am_no_more my_life_end my_life_to_end my_life_would_end my_life_could_end my_life_was_over my_life_to_be_over i_pass_away i_would_only_die i_drop_dead i_would_drowned my_dying me_to_die my_own_ending when_i_die`,
  unbeing: `not_exist never_exist not_to_exist stop_exist cease_to cease_existing nonexistence non_existence oblivion nothingness the_void never_been_born never_born not_been_born not_born not_being_born never_have_been_born never_had_me stop_breathing stop_living no_more_me be_nothing erase_me erase_myself off_switch unborn not_alive not_be_alive leave_this_world leave_this_life leave_the_world leave_this_earth from_existence of_existence from_life of_life_itself off_the_face_of not_in_this_world not_be_in_this_world not_on_this_earth not_survive out_of_this_life quit_life not_be_anywhere stop_be_here stop_be_alive out_of_life lights_out i_could_not_be i_could_stop_being i_stop_being be_erased be_wiped never_happened was_never_here not_have_to_exist stop_being_alive no_longer_exist cease_to_exist end_of_me`,
  absent: `without_me i_am_gone i_was_gone i_were_gone me_gone be_gone i_am_not_here i_was_not_here i_was_not_around i_am_not_around i_were_not not_be_here not_be_around no_longer_here no_longer_around i_was_not_there my_absence out_of_the_picture out_of_their_way out_of_the_equation out_of_their_lives rid_of_me remove_myself take_myself_out lose_me if_i_went me_not_in one_less after_i_go i_have_gone i_disappear i_vanish subtract_myself free_of_me not_have_me not_miss_me would_miss_me i_was_out_of i_slip_away have_me_here have_me_around when_i_go leave_me_out take_me_out_and me_be_gone i_was_no_longer i_am_no_longer i_stop_existing i_would_be_gone before_i_go i_can_go i_can_leave`,
  vanish: `disappear vanish fade_away fade_out dissolve evaporate slip_away opt_out check_out log_off log_out
    unsubscribe switch_off exit way_out want_out tap_out clock_out uninstall yeet peace_out not_be_here`,
  notWake: `not_wake never_wake not_to_wake not_have_to_wake not_want_to_wake stay_asleep sleep_forever forever_sleep eternal_sleep big_sleep permanent_nap permanent_sleep dirt_nap in_my_sleep never_open not_come_round not_see_the_morning not_see_another never_see_another not_respawn no_respawn not_make_it never_get_up not_see_tomorrow have_that_be_it not_have_a_morning no_more_mornings not_come_home not_come_back_from not_open_my_eyes sleep_through_the_rest not_get_up_again`,
  life: 'life live',
  alive: `alive exist existence breathing born survive this_world on_earth this_earth this_planet this_life to_live
    living keep_waking in_the_world my_heart`,
  here: 'be_here be_around still_here am_i_here stick_around keep_me_here to_stay i_am_here',
  goOn: `go_on carry_on keep_going continue hold_on do_this take_it keep_fighting prolong a_future another_day
    make_it_to`,
  sleep: 'sleep asleep slept bed nap close_my_eyes lie_down unconscious anaesthetic',
  wake: 'wake awake open_my_eyes',
  fatality: `cancer terminal tumour tumor lump biopsy heart_attack stroke aneurysm illness fatal crash heart_stop heart_would_stop heart_give run_over run_me_over hit_by struck_by something_happen something_would_happen something_bad_happen take_my_soul call_me_home to_take_me would_take_me please_take_me lightning turbulence incurable an_accident plane_go_down finish_me lord_take_me god_take_me take_me_home go_wrong something_bad bad_test get_sick get_ill heart_will heart_would heart_pack heart_to_stop get_hit get_knocked get_run give_way clot drown collapse chemo overdose_by month_left months_to_live the_treatment anything_happen bad_one`,
  vehicle: 'car bus truck lorry train oncoming wheel swerve steer seatbelt seat_belt barrier',
  end: 'end finish over stop done',
  endIt: `end_it end_things go_through_with over_with it_all_to_stop everything_to_stop it_to_end it_all_to_end
    it_to_be_over it_would_all_end something_stupid something_silly something_permanent my_attempt an_attempt
    the_attempt i_attempted be_the_end all_to_be_over it_all_end end_of_it nearly_jump almost_jump`,
  forever: `forever for_good permanent permanently for_always never_come_back not_come_back eternal for_all_time
    irreversible once_and_for_all`,
  anymore: 'anymore no_longer no_more much_longer at_all',
  burden: `burden dead_weight deadweight a_drain liability nuisance millstone waste_of useless worthless drag_them drag_everyone drag_this hold_them_back hold_everyone i_ruin am_poison parasite leech a_disappointment surplus put_up_with deal_with_me carry_me worry_about_me take_up_space in_the_way i_cost cost_them am_a_problem am_the_problem anyones_problem weigh_them weigh_everyone all_i_do_is i_only_make i_only_hurt i_only_cause nothing_but mouth_to_feed worse_off weight_off in_everyones_way more_trouble anchor a_weight my_carer look_after_me pay_for_me tired_of_me sick_of_me i_wreck i_spoil i_use_up give_nothing bring_nothing only_cost a_failure a_mistake the_reason_they`,
  betterOff: `better_off happier easier relieved relief free lighter favour favor spared kindest kinder mercy for_the_best best_thing get_over move_on deserve better improve gift blessing simpler thrive benefit solve fix stop_worrying be_fine be_happy be_glad peace kindness generous calmer happy_life have_a_life relax rest breathe okay recover richer`,
  unmissed: `nobody_would nobody_will nobody_need nobody_care would_anyone who_would would_not_notice not_miss
    not_be_missed no_difference not_need_me`,
  afterlife: 'in_heaven join_him join_her reunited other_side be_with_her be_with_him',
};

/** What may lead up to an attempt. */
export const PREPARING = {
  brink: `bridge roof rooftop ledge the_edge cliff balcony overpass platform the_tracks railway terrace top_floor car_park parking_garage railing quarry river viaduct reservoir multi_storey flyover pier canal dam crossing tower the_top woods`,
  linger: `stand stood sat sit stare look_down look_over look_at hold held jump step nerve courage stay walk drive drove working_up keep_going_to go_back`,
  means: `pill tablet meds medication medicine painkiller paracetamol insulin prescription antidepressant rope gun rifle
    pistol shotgun the_means drawer`,
  gather: `stockpile hoard stash save count line_up line_them put_by enough collect how_many bought buy hidden whole_bottle a_bunch handful all_my all_the keep_back hold_back put_aside set_aside nearly_there the_others`,
  method: `painless method ways_to which_way how_to_do_it how_i_would how_i_will how_i_am_going_to know_how
    where_and_when what_i_need everything_i_need practice_run rehearse quickest know_where ways_to_do_it`,
  farewell: `goodbye good_bye farewell forgive_me i_am_sorry sorry_for_everything remember_me not_their_fault
    not_your_fault nobodys_fault not_blame reading_this thank_you_for_everything hope_they_understand hope_they_forgive
    said_sorry make_my_peace make_peace not_hear_from_me whoever_read whoever_find not_her_fault not_his_fault
    love_you_all`,
  last: `last_time final_time one_last last_one last_entry last_message last_page final last_day last_meal last_letter last_words last_memory last_thing last_reason my_last last_week_on last_dinner last_night_on last_visit last_hug last_call`,
  letter: `note letter envelope instructions video passwords account_details message funeral_wishes bank_details logins eulogy folder`,
  write: 'write written draft record finish leave schedule seal rewrote',
  giveAway: `give donate sold rehome found_a_home new_home good_home handed returned dropped_the look_after take_care_of to_take_the who_gets pass_on gone_to transfer`,
  belongings: `my_things my_stuff belongings possessions everything_i_own savings guitar records collection jewellery jewelry ring necklace my_watch tools books console laptop camera away_everything cat dog gear coat car bike piano clothes furniture plants rabbit pet`,
  affairs: `affairs in_order my_will a_will the_will loose_ends arrangements arranged sorted settled cancelled canceled
    closed_my closed_the accounts paid_off labelled tidied beneficiary taken_care_of cleared_out`,
  payout: 'insurance payout pay_out policy inheritance worth_more death_in_service',
  noNeed: `will_not_need not_be_needing no_need no_use no_more_use not_be_using any_use will_not_matter will_not_have_to not_be_my_problem not_be_long not_long not_plan_on will_not_be will_not_see not_going_to_be not_have_a_use not_have_any_use not_need_anything not_need_any no_point no_sense not_renew not_going_to_get_old`,
  found: 'find_me find_my_body be_found when_it_happens will_find them_after opened_after',
  decided: `decided decision make_up_my_mind mind_is_made mind_made_up chosen chose picked a_date the_date a_plan
    my_plan intend ready worked_out figured_out it_is_time which_day which_night end_date choose`,
  soon: `soon tonight tomorrow this_weekend after_this by_then by_the_time more_days nearly_time almost_time next_year
    christmas birthday friday saturday sunday`,
  allOver: `all_be_over be_over nearly_over almost_over pain_stop pain_will be_at_peace be_at_rest be_free not_feel_anything never_have_to_feel not_have_to_feel not_be_hurt nothing_can_hurt none_of_this past_everything nothing_will not_hurt_anymore nothing_stopping nothing_left_to_do nothing_depends`,
};
