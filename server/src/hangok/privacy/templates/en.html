{% extends "layout.html" %}
{% set language, app_name, title = "en", "Hangok", "Privacy policy" %}
{% block content %}
<p>
  Hangok has no analytics and no ad tracking, and we do not sell your data. Your song searches,
  favorites and settings stay on your phone unless you use one of the features below.
</p>

<h2>What we collect, why, and for how long</h2>
<dl>
  <dt>Account</dt>
  <dd>
    If you sign in, we keep your email address and a user ID until you delete your account. We use
    them only to send your sign-in codes and to find your backup. A code expires after 10 minutes.
  </dd>
  <dt>Backup</dt>
  <dd>
    If you back up, we keep what the backup holds, such as your folders, favorites, keys, memos, saved
    videos, the songs you sang and when, and your highest note, until your next backup or until you
    delete your account. If you turn on automatic backup, the app sends them after each change.
  </dd>
  <dt>Lyrics and videos</dt>
  <dd>
    To show lyrics and videos, the app sends us the song or the text that you search videos for,
    without your account. We keep video results for up to {{ video_max_age_days }} days, with no
    record of who asked for them. If you tap Search lyrics, the app sends us that text, also without
    your account. We use it for that search only, and neither keep it nor pass it on.
  </dd>
  <dt>Ads</dt>
  <dd>
    Ads are chosen by the app's language alone. If you report one, we keep the ad, the reason and
    the time, and nothing about you.
  </dd>
  <dt>Purchase</dt>
  <dd>We check the store's receipt and do not keep it. We never see your payment details.</dd>
  <dt>IP address</dt>
  <dd>
    Our server logs the IP address, time and kind of each request, to run the service and to limit
    abuse. The log has no search text and no email address.
  </dd>
</dl>

<h2>Who else receives data</h2>
<dl>
  <dt>Our hosting and email providers</dt>
  <dd>
    They store the data above and deliver your sign-in codes on our behalf, and must protect it as
    this policy describes.
  </dd>
  <dt>{{ platform.display_name if platform else "The video site" }}</dt>
  <dd>
    It receives video searches from our server, without your account or IP address. When your phone
    loads its thumbnails or its player, it sees your IP address and may use cookies, under
    {% if platform and platform.terms_url -%}
    <a href="{{ platform.terms_url }}">its own terms</a>.
    {%- else %}its own terms.{% endif %}
  </dd>
  <dt>Apple or Google</dt>
  <dd>
    They handle the purchase. If you search by voice, your phone's speech service may send them
    your voice. We never receive it.
  </dd>
  <dt>Image hosts</dt>
  <dd>The sites that serve song artwork and ad images see your IP address.</dd>
</dl>

<h2>Your choices</h2>
<p>
  You can use everything but backup without an account. To withdraw your consent and erase your
  email address and backup, choose Delete account in the app's Settings, or use the
  <a href="account/delete">deletion page</a>. You can turn off the microphone in your phone's
  settings. Contact us to see or correct your data.
</p>

<h2>Security</h2>
<p>
  The app talks to our server only over HTTPS. We store sign-in codes only as hashes, and your
  phone keeps your sign-in in its secure storage.
</p>

<h2>Contact</h2>
<dl>
  <dt>{{ operator_name or "The developer of Hangok" }}</dt>
  <dd>{{ operator_contact | urlize if operator_contact else "See the app's store page." }}</dd>
</dl>
{% endblock %}
