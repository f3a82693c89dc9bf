<h1>Delete your account</h1>
<p>We'll e-mail you a code to check that the account is yours. Nothing is deleted until you confirm.</p>
<form method="post" action="/delete-account">
  <label>
    E-mail
    <input name="email" type="email" value="$email" autocomplete="email" required />
  </label>
  <p role="alert">$error</p>
  <button>E-mail me a code</button>
</form>
<h2>What is deleted</h2>
<ul>
  <li>Your e-mail address and passkeys</li>
  <li>Every project, with its estimate, tasks and costs</li>
  <li>Every photo and receipt</li>
  <li>Your conversations with the assistant</li>
</ul>
<p>Deletion is immediate and can't be undone. You can also do it in the app: open Account, then Delete my data.</p>
