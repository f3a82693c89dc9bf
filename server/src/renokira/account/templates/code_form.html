<h1>Check your e-mail</h1>
<p>We sent a 6-digit code to <strong>$email</strong>. It expires in 10 minutes.</p>
<form method="post" action="/delete-account/confirm">
  <input name="email" type="hidden" value="$email" />
  <label>
    6-digit code
    <input name="code" value="$code" inputmode="numeric" autocomplete="one-time-code" required />
  </label>
  <label>
    Type DELETE to confirm
    <input name="confirmation" autocapitalize="characters" autocomplete="off" required />
  </label>
  <p role="alert">$error</p>
  <button class="destructive">Delete my data</button>
</form>
<a href="/delete-account">Ask for a new code</a>
